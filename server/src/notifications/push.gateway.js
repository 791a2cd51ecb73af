/**
 * The injection token of the push adapter, which the entry point supplies.
 *
 * @typedef {object} PushGateway
 * @property {(token: string, title: string, body: string, data: object) => Promise<void>} send
 * Resolves when the device has displayed the message, and rejects otherwise.
 */
export const PUSH_GATEWAY = Symbol('PUSH_GATEWAY');

import { createContext, useContext } from 'react';

/**
 * @typedef {{ uri: string, name: string, type: string, size: number }} LocalFile
 * @typedef {{ status: 'picked', file: LocalFile }
 *   | { status: 'cancelled' | 'denied' | 'blocked' }} PickResult
 * `blocked` means that the system no longer prompts, so only Settings can grant the permission.
 */

/**
 * Everything that an entry point hands to `App`. A user's refusal resolves a status. A call rejects
 * when the phone cannot do it: an undecodable image, no writable calendar, or no app for a link.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {string} appVersion
 * @property {() => string} createUuid
 * @property {() => void} hideSplashScreen
 * @property {{
 *   getToken(): Promise<string | null>,
 *   setToken(token: string): Promise<void>,
 *   deleteToken(): Promise<void>,
 * }} tokenStore
 * @property {{ setUserId(userId: string | null): void, captureError(error: Error): void }} crashReporter
 * @property {{
 *   subscribe(listener: (isOnline: boolean) => void): () => void,
 *   refreshStatus(): Promise<void>,
 * }} connectivity
 * @property {{ playSuccess(): void }} haptics
 * @property {{
 *   getCurrentPoint(): Promise<{ status: 'located', point: { lat: number, lng: number } }
 *     | { status: 'denied' | 'blocked' | 'unavailable' }>,
 * }} location
 * @property {{
 *   takePhoto(): Promise<PickResult>,
 *   pickPhoto(): Promise<PickResult>,
 *   pickDocument(): Promise<PickResult>,
 *   createUploadForm(file: LocalFile): Promise<FormData>,
 * }} filePicker
 * @property {{
 *   downloadFile(request: { url: string, token: string, fileName: string }): Promise<string>,
 *   openPdf(localUri: string): Promise<void>,
 *   shareCsv(localUri: string): Promise<void>,
 *   shareJson(localUri: string): Promise<void>,
 *   deleteFiles(): Promise<void>,
 * }} fileCache iOS takes a file's type from the extension of `fileName`, such as `.pdf` or `.csv`.
 * @property {{
 *   register(): Promise<string | null>,
 *   unregister(): Promise<void>,
 *   getPermissionStatus(): Promise<'granted' | 'denied' | 'undetermined'>,
 *   displayNotification(message: { title: string, body: string, data: object }): Promise<boolean>,
 *   getInitialPress(): Promise<object | null>,
 *   subscribeToPresses(listener: (data: object) => void): () => void,
 * }} pushGateway
 * @property {{
 *   addEvents(events: { title: string, location: string, notes: string, startsAt: string,
 *     endsAt: string, timeZone: string }[]): Promise<'added' | 'denied' | 'blocked'>,
 * }} calendar
 * @property {{
 *   openPhoneCall(phone: string): Promise<void>,
 *   openTextMessage(phone: string): Promise<void>,
 *   openDirections(address: string): Promise<void>,
 *   openWebPage(url: string): Promise<void>,
 *   openSettings(): Promise<void>,
 * }} externalApps
 * @property {import('react').ComponentType<{
 *   mode: 'date' | 'time', title: string, value: string, minimumDate?: string,
 *   maximumDate?: string, onConfirm(value: string): void, onCancel(): void,
 * }>} DateTimePicker Open while mounted. Values are `YYYY-MM-DD` or `HH:mm`.
 * @property {import('react').ComponentType<{ uri: string, onClose(): void }>} ImageViewer
 * @property {import('react').ComponentType<import('react-native').TextInputProps>} SheetTextInput
 * @property {import('react').ComponentType<{
 *   onRequestCode(email: string): Promise<void>,
 *   onSignIn(email: string, code: string): Promise<void>,
 * }>} [SignInAccessory] Rendered on the Welcome screen.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);

import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const getUserPath = (userId) => `/verification/users/${userId}`;

export const verificationApi = {
  /** @returns {Promise<Schemas['QueueCounts']>} */
  countQueues: () => apiClient.get('/verification/counts'),

  /** @returns {Promise<Schemas['PersonPage']>} */
  listPeople: (params) => apiClient.get('/verification/users', { params }),

  /** @returns {Promise<Schemas['Review']>} */
  getReview: (userId) => apiClient.get(getUserPath(userId)),

  /** @returns {Promise<Schemas['AuditEntryPage']>} */
  listAuditEntries: (userId, params) => apiClient.get(`${getUserPath(userId)}/audit`, { params }),

  /** @returns {Promise<Schemas['Review']>} */
  recordCheck: (userId, { kind, ...request }) =>
    apiClient.put(`${getUserPath(userId)}/checks/${kind}`, request),

  /**
   * `action` is approve, reject, suspend, reinstate or note.
   * @returns {Promise<Schemas['Review']>}
   */
  recordAction: (userId, { action, ...request }) =>
    apiClient.post(`${getUserPath(userId)}/${action}`, request),
};

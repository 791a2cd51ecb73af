import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const accountApi = {
  /** @type {(request: Schemas['ProfileUpdateRequest']) => Promise<Schemas['User']>} */
  updateProfile: (request) => apiClient.patch('/me', request),
  /** @returns {Promise<Schemas['User']>} */
  attachDocument: ({ kind, fileId }) => apiClient.put(`/me/documents/${kind}`, { fileId }),
  deleteAccount: () => apiClient.delete('/me'),
};

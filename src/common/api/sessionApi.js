import { apiClient } from '../../api/client';

const SIGN_OUT_TIMEOUT_MS = 3000;

export const sessionApi = {
  /** @returns {Promise<import('../../api/schema').components['schemas']['User']>} */
  getCurrentUser: () => apiClient.get('/me'),

  revokeSession: () =>
    apiClient.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS }),
};

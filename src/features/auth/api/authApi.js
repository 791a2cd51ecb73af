import { apiClient } from '../../../api/client';

export const authApi = {
  requestCode: ({ email }) => apiClient.post('/auth/request', { email }),

  /** @returns {Promise<import('../../../api/schema').components['schemas']['Session']>} */
  verifyCode: ({ email, code }) => apiClient.post('/auth/verify', { email, code }),
};

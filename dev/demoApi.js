import { apiClient } from '../src/api/client';

/** Only the server's dev entry point has these routes. */
export const demoApi = {
  getAccounts: () => apiClient.get('/dev/accounts'),

  getSignInCode: (email) => apiClient.get('/dev/sign-in-code', { params: { email } }),
};

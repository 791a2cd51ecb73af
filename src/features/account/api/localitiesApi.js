import { apiClient } from '../../../api/client';

export const localitiesApi = {
  /** @returns {Promise<import('../../../api/schema').components['schemas']['LocalityPage']>} */
  listLocalities: (params) => apiClient.get('/localities', { params }),
};

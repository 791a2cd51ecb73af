import { apiClient } from '../../../api/client';

export const hoursApi = {
  /** @returns {Promise<import('../../../api/schema').components['schemas']['BookedShiftPage']>} */
  listShifts: (params) => apiClient.get('/hours', { params }),

  getExportUrl: (dateRange) => apiClient.getUri({ url: '/hours/export', params: dateRange }),
};

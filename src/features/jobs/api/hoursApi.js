import { apiClient } from '../../../api/client';

export const hoursApi = {
  /** @returns {Promise<import('../../../api/schema').components['schemas']['BookedShiftPage']>} */
  listShifts: (params) => apiClient.get('/hours', { params }),

  getExportPath: ({ startDate, endDate }) =>
    `/hours/export?startDate=${startDate}&endDate=${endDate}`,
};

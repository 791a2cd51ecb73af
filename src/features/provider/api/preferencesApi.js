import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const preferencesApi = {
  /** @returns {Promise<Schemas['TeacherSummaryPage']>} */
  listTeachers: (params) => apiClient.get('/teachers', { params }),

  /** @returns {Promise<Schemas['TeacherSummary']>} */
  setPreference: ({ teacherId, preference }) =>
    apiClient.put(`/teachers/${teacherId}/preference`, { preference }),
};

import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const postingApi = {
  /** @returns {Promise<Schemas['JobDefaults']>} */
  getDefaults: () => apiClient.get('/job-drafts/defaults'),

  /** @returns {Promise<Schemas['JobCalendar']>} */
  getCalendar: (params) => apiClient.get('/job-drafts/calendar', { params }),

  /**
   * @param {Schemas['JobPreviewRequest']} request
   * @returns {Promise<Schemas['JobPreview']>}
   */
  previewJob: (request) => apiClient.post('/job-drafts/preview', request),

  /**
   * @param {Schemas['JobRequest']} request
   * @returns {Promise<Schemas['Job']>}
   */
  publishJob: (request) => apiClient.post('/jobs', request),
};

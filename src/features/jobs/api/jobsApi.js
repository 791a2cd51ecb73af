import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const jobsApi = {
  /** @returns {Promise<Schemas['Job']>} */
  getJob: (jobId) => apiClient.get(`/jobs/${jobId}`),

  /** @returns {Promise<Schemas['JobPage']>} */
  listJobs: (params) => apiClient.get('/jobs', { params }),
};

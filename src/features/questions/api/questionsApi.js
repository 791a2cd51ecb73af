import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const questionsApi = {
  /** @returns {Promise<Schemas['QuestionPage']>} */
  listQuestions: (jobId, params) => apiClient.get(`/jobs/${jobId}/questions`, { params }),

  /** @returns {Promise<Schemas['Question']>} */
  askQuestion: (jobId, text) => apiClient.post(`/jobs/${jobId}/questions`, { text }),

  /** @returns {Promise<Schemas['Question']>} */
  updateQuestion: ({ id, ...changes }) => apiClient.patch(`/questions/${id}`, changes),
};

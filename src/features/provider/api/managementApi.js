import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const managementApi = {
  /** @returns {Promise<Schemas['Shortlist']>} */
  getShortlist: (jobId) => apiClient.get(`/jobs/${jobId}/shortlist`),

  /** @returns {Promise<Schemas['Shortlist']>} */
  rebuildShortlist: (jobId) => apiClient.post(`/jobs/${jobId}/shortlist/refresh`),

  /** @returns {Promise<Schemas['ApplicationPage']>} */
  inviteTeachers: ({ jobId, teacherIds }) =>
    apiClient.post(`/jobs/${jobId}/invitations`, { teacherIds }),

  /** @returns {Promise<Schemas['ApplicantPage']>} */
  listApplicants: (jobId, params) => apiClient.get(`/jobs/${jobId}/applications`, { params }),

  /** @returns {Promise<Schemas['Application']>} */
  confirmApplication: (applicationId) => apiClient.post(`/applications/${applicationId}/confirm`),

  /** @returns {Promise<Schemas['Application']>} */
  releaseTeacher: ({ applicationId, noShow, reason }) =>
    apiClient.post(`/applications/${applicationId}/release`, { noShow, reason }),

  /** @returns {Promise<Schemas['CheckRecord']>} */
  getCheckRecord: (applicationId) => apiClient.get(`/applications/${applicationId}/check-record`),

  /** @returns {Promise<Schemas['Job']>} */
  updateNotes: ({ jobId, notes }) => apiClient.patch(`/jobs/${jobId}`, { notes }),

  /** @returns {Promise<Schemas['Job']>} */
  cancelJob: (jobId) => apiClient.post(`/jobs/${jobId}/cancel`),

  /** @returns {Promise<Schemas['Job']>} */
  completeJob: (jobId) => apiClient.post(`/jobs/${jobId}/complete`),
};

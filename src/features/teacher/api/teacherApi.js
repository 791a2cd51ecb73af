import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const teacherApi = {
  /** @returns {Promise<Schemas['Application']>} */
  applyForJob: (jobId) => apiClient.post(`/jobs/${jobId}/applications`),

  /** @returns {Promise<Schemas['Application']>} */
  acceptInvitation: (applicationId) => apiClient.post(`/applications/${applicationId}/accept`),

  /** @returns {Promise<Schemas['Application']>} */
  declineInvitation: ({ applicationId, reason }) =>
    apiClient.post(`/applications/${applicationId}/decline`, { reason }),

  /** @returns {Promise<Schemas['Application']>} */
  withdrawApplication: ({ applicationId, reason }) =>
    apiClient.post(`/applications/${applicationId}/withdraw`, { reason }),

  /** @returns {Promise<Schemas['BookingPage']>} */
  listBookings: (params) => apiClient.get('/bookings', { params }),

  /** @returns {Promise<Schemas['Availability']>} */
  getAvailability: () => apiClient.get('/me/availability'),

  /** @returns {Promise<Schemas['Availability']>} */
  setOverrides: (overrides) => apiClient.put('/me/availability', { overrides }),
};

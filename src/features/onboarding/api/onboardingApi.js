import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const onboardingApi = {
  /** @type {(request: Schemas['TeacherRequest']) => Promise<Schemas['User']>} */
  registerTeacher: (request) => apiClient.post('/teachers', request),
  /** @type {(request: Schemas['OrganisationRequest']) => Promise<Schemas['User']>} */
  registerOrganisation: (request) => apiClient.post('/organisations', request),
  /** @type {(invitationId: string, request: Schemas['AdminRequest']) => Promise<Schemas['User']>} */
  acceptInvitation: (invitationId, request) =>
    apiClient.post(`/team/invitations/${invitationId}/accept`, request),
  /** @returns {Promise<Schemas['User']>} */
  resubmitProfile: () => apiClient.post('/me/resubmit'),
};

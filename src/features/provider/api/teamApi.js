import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const teamApi = {
  /** @returns {Promise<Schemas['TeamMemberPage']>} */
  listMembers: (params) => apiClient.get('/team/members', { params }),

  removeMember: (userId) => apiClient.delete(`/team/members/${userId}`),

  /** @returns {Promise<Schemas['TeamInvitationPage']>} */
  listInvitations: (params) => apiClient.get('/team/invitations', { params }),

  /**
   * Replaces any earlier invitation to `email`, which is how one is resent.
   * @returns {Promise<Schemas['TeamInvitation']>}
   */
  inviteColleague: (email) => apiClient.post('/team/invitations', { email }),

  revokeInvitation: (invitationId) => apiClient.delete(`/team/invitations/${invitationId}`),
};

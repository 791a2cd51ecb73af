import { readBody, readItems } from './api-client.js';
import { buildAdminRequest } from './onboarding.js';

export const sendTeamInvitation = (admin, email) =>
  admin.api.post('/team/invitations').send({ email });

export const inviteColleague = (admin, email) => readBody(sendTeamInvitation(admin, email));

export const listTeamInvitations = (admin) => readItems(admin.api.get('/team/invitations'));

export const listTeamMembers = (admin) => readItems(admin.api.get('/team/members'));

/** Resolves to the response. */
export const acceptTeamInvitation = async (user, invitation, values) =>
  user.api
    .post(`/team/invitations/${invitation.id}/accept`)
    .send(await buildAdminRequest(user, values));

export const sendRemoval = (admin, member) => admin.api.delete(`/team/members/${member.id}`);

export const removeMember = (admin, member) => readBody(sendRemoval(admin, member));

import { beforeEach, describe, expect, it } from 'vitest';

import { Queue } from '../../src/tasks/queues.js';
import { readBody } from '../support/api-client.js';
import { getProfile } from '../support/onboarding.js';
import { createAdmin, createColleague, createNewUser, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks, runScheduledTask } from '../support/tasks.js';
import {
  acceptTeamInvitation,
  inviteColleague,
  listTeamInvitations,
  sendTeamInvitation,
} from '../support/team.js';
import { server } from '../support/test-server.js';

setUpServer();

const EMAIL = 'jo@example.com';

let admin;
let invitee;

beforeEach(async () => {
  admin = await createAdmin({ organisation: { name: 'Little Kōwhai' } });
  invitee = await createNewUser({ email: EMAIL });
});

const revokeInvitation = (invitation) =>
  readBody(admin.api.delete(`/team/invitations/${invitation.id}`));

describe('a team invitation', () => {
  it('is emailed', async () => {
    await inviteColleague(admin, EMAIL);

    await runQueuedTasks();

    expect(server.mailCatcher.listMessagesTo(EMAIL)).toMatchObject([
      { subject: 'Join Little Kōwhai on Fantail' },
    ]);
  });

  it('is offered to the invitee, however the email was typed', async () => {
    await inviteColleague(admin, ' Jo@Example.COM ');

    const { teamInvitations } = await getProfile(invitee);

    expect(teamInvitations).toMatchObject([{ organisationName: 'Little Kōwhai' }]);
  });

  it('makes the invitee a pending admin of the organisation', async () => {
    const invitation = await inviteColleague(admin, EMAIL);

    const { body } = await acceptTeamInvitation(invitee, invitation);

    expect(body).toMatchObject({
      status: 'pending',
      admin: { organisation: { id: admin.organisationId } },
    });
  });

  it('leaves the list once accepted', async () => {
    await acceptTeamInvitation(invitee, await inviteColleague(admin, EMAIL));

    expect(await listTeamInvitations(admin)).toEqual([]);
  });

  it('cannot be accepted from another email', async () => {
    const invitation = await inviteColleague(admin, EMAIL);

    const { status } = await acceptTeamInvitation(await createNewUser(), invitation);

    expect(status).toBe(404);
  });

  it('cannot be accepted by a teacher', async () => {
    const teacher = await createTeacher();
    const invitation = await inviteColleague(admin, teacher.email);

    const { body } = await acceptTeamInvitation(teacher, invitation);

    expect(body).toMatchObject({ statusCode: 409, code: 'already_onboarded' });
  });

  it('is refused for a member', async () => {
    const colleague = await createColleague(admin);

    const { body } = await sendTeamInvitation(admin, colleague.email);

    expect(body).toMatchObject({ statusCode: 409, code: 'already_team_member' });
  });

  it('is not listed to another organisation', async () => {
    await inviteColleague(admin, EMAIL);

    expect(await listTeamInvitations(await createAdmin())).toEqual([]);
  });
});

describe("a team invitation's expiry", () => {
  async function inviteAndAdvanceTime(duration) {
    const invitation = await inviteColleague(admin, EMAIL);
    server.clock.advanceTime(duration);
    return invitation;
  }

  it('allows acceptance until 7 days have passed', async () => {
    const invitation = await inviteAndAdvanceTime({ days: 7, seconds: -1 });

    const { status } = await acceptTeamInvitation(invitee, invitation);

    expect(status).toBe(201);
  });

  it('prevents acceptance after 7 days', async () => {
    const invitation = await inviteAndAdvanceTime({ days: 7 });

    const { body } = await acceptTeamInvitation(invitee, invitation);

    expect(body).toMatchObject({ statusCode: 409, code: 'team_invitation_expired' });
  });

  it('ends the offer to the invitee', async () => {
    await inviteAndAdvanceTime({ days: 7 });

    expect(await getProfile(invitee)).toMatchObject({ teamInvitations: [] });
  });

  it('leaves it listed as expired after the next clean-up', async () => {
    await inviteAndAdvanceTime({ days: 8 });

    await runScheduledTask(Queue.DELETE_EXPIRED_INVITATIONS);

    expect(await listTeamInvitations(admin)).toMatchObject([{ email: EMAIL, isExpired: true }]);
  });

  it('has it deleted within 30 days of sending', async () => {
    await inviteAndAdvanceTime({ days: 29 });

    await runScheduledTask(Queue.DELETE_EXPIRED_INVITATIONS);

    expect(await listTeamInvitations(admin)).toEqual([]);
  });

  it('starts again when the invitation is resent', async () => {
    await inviteAndAdvanceTime({ days: 8 });

    await inviteColleague(admin, EMAIL);

    expect(await listTeamInvitations(admin)).toMatchObject([
      { isExpired: false, expiresAt: '2027-02-18T17:15:00.000Z' },
    ]);
  });
});

describe('revoking a team invitation', () => {
  it('prevents acceptance', async () => {
    const invitation = await inviteColleague(admin, EMAIL);

    await revokeInvitation(invitation);

    expect((await acceptTeamInvitation(invitee, invitation)).status).toBe(404);
  });

  it('cancels its queued email', async () => {
    await revokeInvitation(await inviteColleague(admin, EMAIL));

    await runQueuedTasks();

    expect(server.mailCatcher.listMessagesTo(EMAIL)).toEqual([]);
  });

  it('is not possible for another organisation', async () => {
    const invitation = await inviteColleague(admin, EMAIL);
    const otherAdmin = await createAdmin();

    const { status } = await otherAdmin.api.delete(`/team/invitations/${invitation.id}`);

    expect(status).toBe(404);
  });
});

describe('the daily limit of 20 team invitations', () => {
  async function reachLimitByResending() {
    for (let index = 0; index < 20; index += 1) {
      await inviteColleague(admin, EMAIL);
    }
  }

  it("is shared by the organisation's admins", async () => {
    await reachLimitByResending();

    const { body } = await sendTeamInvitation(await createColleague(admin), 'ana@example.com');

    expect(body).toMatchObject({ statusCode: 429, code: 'team_invitation_limit_reached' });
  });

  it('resets after 24 hours', async () => {
    await reachLimitByResending();
    server.clock.advanceTime({ hours: 24 });

    const { status } = await sendTeamInvitation(admin, 'ana@example.com');

    expect(status).toBe(201);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';

import { getJob, publishJob } from '../support/jobs.js';
import { buildTeacherRequest } from '../support/onboarding.js';
import { createAdmin, createColleague, createNewUser, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import {
  acceptTeamInvitation,
  inviteColleague,
  listTeamMembers,
  removeMember,
  sendRemoval,
} from '../support/team.js';
import { verifyUser } from '../support/verification.js';

setUpServer();

let admin;

beforeEach(async () => {
  admin = await createAdmin({ displayName: 'Aroha Ngata' });
});

describe('a colleague who has accepted an invitation', () => {
  async function joinTeam() {
    const user = await createNewUser();
    await acceptTeamInvitation(user, await inviteColleague(admin, user.email), {
      adminName: 'Jo Bennett',
    });
    return user;
  }

  it('is listed as pending', async () => {
    await joinTeam();

    expect(await listTeamMembers(admin)).toMatchObject([
      { displayName: 'Aroha Ngata', status: 'verified' },
      { displayName: 'Jo Bennett', status: 'pending' },
    ]);
  });

  it('cannot list jobs before her own verification', async () => {
    const colleague = await joinTeam();

    const { status } = await colleague.api.get('/jobs');

    expect(status).toBe(403);
  });

  it("reads the organisation's job once verified", async () => {
    const job = await publishJob(admin);
    const colleague = await joinTeam();

    await verifyUser(await createVerifier(), colleague);

    expect(await getJob(colleague, job)).toMatchObject({ id: job.id });
  });
});

describe('removing a member', () => {
  it('ends her access at once', async () => {
    const colleague = await createColleague(admin);

    await removeMember(admin, colleague);

    expect((await colleague.api.get('/jobs')).status).toBe(403);
  });

  it('leaves her job with the organisation', async () => {
    const colleague = await createColleague(admin);
    const job = await publishJob(colleague);

    await removeMember(admin, colleague);

    expect(await getJob(admin, job)).toMatchObject({ state: 'open' });
  });

  it('makes her pass every check again if she rejoins', async () => {
    const colleague = await createColleague(admin);
    await removeMember(admin, colleague);

    const { body } = await acceptTeamInvitation(
      colleague,
      await inviteColleague(admin, colleague.email),
    );

    expect(body).toMatchObject({
      status: 'pending',
      checks: [{ result: 'pending' }, { result: 'pending' }],
    });
  });

  it('does not lift her suspension', async () => {
    const colleague = await createColleague(admin, { status: 'suspended' });
    await removeMember(admin, colleague);

    const { status } = await colleague.api
      .post('/teachers')
      .send(await buildTeacherRequest(colleague));

    expect(status).toBe(403);
  });

  it('is refused for the caller herself', async () => {
    const { body } = await sendRemoval(admin, admin);

    expect(body).toMatchObject({ statusCode: 409, code: 'cannot_remove_self' });
  });

  it('is not possible for another organisation', async () => {
    const { status } = await sendRemoval(await createAdmin(), admin);

    expect(status).toBe(404);
  });

  it('succeeds for only one of two admins who remove each other at once', async () => {
    const colleague = await createColleague(admin);

    const responses = await Promise.all([
      sendRemoval(admin, colleague),
      sendRemoval(colleague, admin),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});

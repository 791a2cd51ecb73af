import { beforeEach, describe, expect, it } from 'vitest';

import { readBody, readItems } from '../support/api-client.js';
import { applyForJob, bookTeacher, getJob, getShortlist, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { buildOrganisationRequest, deleteAccount, getProfile } from '../support/onboarding.js';
import { createAdmin, createColleague, createNewUser, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { inviteColleague } from '../support/team.js';
import { server } from '../support/test-server.js';
import { suspendUser } from '../support/verification.js';

setUpServer();

const DEACTIVATIONS = [
  ['suspending', suspendUser],
  ['deleting', deleteAccount],
];

let admin;
let teacher;
let job;

beforeEach(async () => {
  admin = await createAdmin({ organisation: { licenceNo: '45123' } });
  teacher = await createTeacher();
  job = await publishJob(admin, { startDate: '2027-02-04', endDate: '2027-02-05' });
});

describe.each(DEACTIVATIONS)('%s a teacher', (_verb, deactivateUser) => {
  it('removes her from a stored shortlist', async () => {
    await deactivateUser(teacher);

    expect(await getShortlist(admin, job)).toEqual([]);
  });

  it('withdraws her open application', async () => {
    await applyForJob(teacher, job);

    await deactivateUser(teacher);

    expect(await readItems(admin.api.get(`/jobs/${job.id}/applications`))).toMatchObject([
      { state: 'withdrawn', withdrawalCause: 'teacher_unavailable' },
    ]);
  });

  it('reopens the job that she was booked for', async () => {
    await bookTeacher(admin, job, teacher);

    await deactivateUser(teacher);

    expect(await getJob(admin, job)).toMatchObject({ state: 'open', filledBy: null });
  });

  it('notifies the provider who booked her', async () => {
    await bookTeacher(admin, job, teacher);

    await deactivateUser(teacher);

    expect(await listNotificationKinds(admin)).toContain('withdrawn');
  });

  it('keeps only the shift that she has worked', async () => {
    await bookTeacher(admin, job, teacher);
    server.clock.setTime('2027-02-04T18:00:00+13:00');

    await deactivateUser(teacher);

    const hours = await readBody(admin.api.get('/hours?startDate=2027-02-01&endDate=2027-02-07'));
    expect(hours.items).toMatchObject([{ workDate: '2027-02-04' }]);
  });
});

describe.each(DEACTIVATIONS)('%s the last verified admin', (_verb, deactivateUser) => {
  it('cancels an open job', async () => {
    await applyForJob(teacher, job);

    await deactivateUser(admin);

    expect(await getJob(teacher, job)).toMatchObject({ state: 'cancelled' });
  });

  it('cancels a filled job, despite a pending colleague', async () => {
    await createColleague(admin, { status: 'pending' });
    await bookTeacher(admin, job, teacher);

    await deactivateUser(admin);

    expect(await getJob(teacher, job)).toMatchObject({ state: 'cancelled' });
  });

  it('notifies the booked teacher', async () => {
    await bookTeacher(admin, job, teacher);

    await deactivateUser(admin);

    expect(await listNotificationKinds(teacher)).toContain('cancelled');
  });

  it('revokes team invitations', async () => {
    const invitee = await createNewUser();
    await inviteColleague(admin, invitee.email);

    await deactivateUser(admin);

    expect(await getProfile(invitee)).toMatchObject({ teamInvitations: [] });
  });

  it('frees the licence number', async () => {
    const user = await createNewUser();
    const request = await buildOrganisationRequest(user, { licenceNo: '45123' });

    await deactivateUser(admin);

    expect((await user.api.post('/organisations').send(request)).status).toBe(201);
  });
});

describe.each(DEACTIVATIONS)('%s one of two verified admins', (_verb, deactivateUser) => {
  it('leaves her job open', async () => {
    const colleague = await createColleague(admin);

    await deactivateUser(admin);

    expect(await getJob(colleague, job)).toMatchObject({ state: 'open' });
  });

  it("makes the colleague the booked teacher's contact", async () => {
    const colleague = await createColleague(admin);
    await bookTeacher(admin, job, teacher);

    await deactivateUser(admin);

    const { teacherView } = await getJob(teacher, job);
    expect(teacherView.contact).toMatchObject({
      name: colleague.displayName,
      phone: colleague.phone,
    });
  });
});

describe('isLastVerifiedAdmin', () => {
  it.each([
    [true, 'pending'],
    [false, 'verified'],
  ])('is %s with a %s colleague', async (isLastVerifiedAdmin, status) => {
    await createColleague(admin, { status });

    expect(await getProfile(admin)).toMatchObject({ admin: { isLastVerifiedAdmin } });
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { applications, jobShifts, teacherProfiles } from '../../src/database/tables/index.js';
import {
  createApplication,
  reloadApplication,
  runAction,
  sendAction,
} from '../support/applications.js';
import {
  applyForJob,
  bookTeacher,
  cancelJob,
  getJob,
  inviteTeacher,
  publishJob,
} from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createAdmin, createTeacher, setPreference } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

const REQUESTS = {
  apply: ({ teacher, job }) => teacher.api.post(`/jobs/${job.id}/applications`),
  invite: ({ admin, teacher, job }) =>
    admin.api.post(`/jobs/${job.id}/invitations`).send({ teacherIds: [teacher.id] }),
  accept: ({ teacher, application }) => sendAction(teacher, application, 'accept'),
  confirm: ({ admin, application }) => sendAction(admin, application, 'confirm'),
};

const updateProfile = (teacher, values) =>
  server.orm.update(teacherProfiles).set(values).where(eq(teacherProfiles.userId, teacher.id));

describe.each([
  ['apply', 'declined'],
  ['accept', 'invited'],
  ['confirm', 'applied'],
])('%s', (action, state) => {
  it.each([
    ['sector_mismatch', { sectors: ['primary'] }],
    ['qualification_required', { qualified: false }],
  ])('is refused with %s', async (code, profile) => {
    const context = await createApplication(state, { qualifiedRequired: true });
    await updateProfile(context.teacher, profile);

    const { body } = await REQUESTS[action](context);

    expect(body).toMatchObject({ statusCode: 409, code });
  });

  it("is allowed outside the teacher's radius and usual days", async () => {
    const context = await createApplication(state);
    await updateProfile(context.teacher, { lat: -41.29, availableDays: [1] });

    const response = await REQUESTS[action](context);

    expect(response.ok).toBe(true);
  });
});

describe.each([
  ['apply', 'declined'],
  ['invite', 'none'],
  ['accept', 'invited'],
  ['confirm', 'applied'],
])('%s around the end of the last shift', (action, state) => {
  it('is allowed a second before it', async () => {
    const context = await createApplication(state, { dailyEnd: '15:30' });
    server.clock.setTime('2027-02-04T15:29:59+13:00');

    const response = await REQUESTS[action](context);

    expect(response.ok).toBe(true);
  });

  it('is refused from that instant', async () => {
    const context = await createApplication(state, { dailyEnd: '15:30' });
    server.clock.setTime('2027-02-04T15:30:00+13:00');

    const { body } = await REQUESTS[action](context);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_ended' });
  });
});

describe.each(['apply', 'invite'])('%s on a job that is not open', (action) => {
  it('is refused when the job is filled', async () => {
    const context = await createApplication('declined');
    await bookTeacher(context.admin, context.job, await createTeacher());

    const { body } = await REQUESTS[action](context);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_filled' });
  });

  it('is refused when the job is cancelled', async () => {
    const context = await createApplication('declined');
    await cancelJob(context.admin, context.job);

    const { body } = await REQUESTS[action](context);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_cancelled' });
  });
});

it.each([
  ['apply', 'declined', 404],
  ['accept', 'invited', 409],
  ['confirm', 'applied', 409],
])('refuses %s for a blocked teacher', async (action, state, expectedStatus) => {
  const context = await createApplication(state);
  await setPreference(context.admin, context.teacher, 'blocked');

  const { status } = await REQUESTS[action](context);

  expect(status).toBe(expectedStatus);
});

describe('a teacher with a booking until 12:00', () => {
  const morning = { dailyStart: '08:00', dailyEnd: '12:00' };

  it('cannot apply for a job from 11:59', async () => {
    const { admin, teacher } = await createApplication('confirmed', morning);
    const job = await publishJob(admin, { dailyStart: '11:59' });

    const { body } = await REQUESTS.apply({ teacher, job });

    expect(body).toMatchObject({ statusCode: 409, code: 'overlapping_booking' });
  });

  it('can be booked from 12:00', async () => {
    const { admin, teacher } = await createApplication('confirmed', morning);
    const job = await publishJob(admin, { dailyStart: '12:00' });

    expect(await bookTeacher(admin, job, teacher)).toMatchObject({ state: 'confirmed' });
  });

  it('keeps an earlier application for a job from 12:00', async () => {
    const afternoon = { dailyStart: '12:00' };
    const { admin, teacher, application } = await createApplication('applied', afternoon);

    await bookTeacher(admin, await publishJob(admin, morning), teacher);

    expect(await reloadApplication(admin, application)).toMatchObject({ state: 'applied' });
  });
});

describe('autoConfirm', () => {
  it('fills the job with the invited teacher who accepts', async () => {
    const { admin, teacher, job } = await createApplication('accepted', { autoConfirm: true });

    expect(await getJob(admin, job)).toMatchObject({ state: 'filled', filledBy: teacher.id });
  });

  it('tells the admin once', async () => {
    const { admin } = await createApplication('accepted', { autoConfirm: true });

    expect(await listNotificationKinds(admin)).toEqual(['confirmed']);
  });

  it('does not confirm a teacher who was not invited', async () => {
    const { application } = await createApplication('applied', { autoConfirm: true });

    expect(application.state).toBe('applied');
  });

  it.each([
    ['accepted', '2024-02-04'],
    ['confirmed', '2024-02-05'],
  ])('gives %s with a police vet dated %s', async (expectedState, policeVetDate) => {
    const admin = await createAdmin();
    const teacher = await createTeacher({ policeVetDate });
    const job = await publishJob(admin, { autoConfirm: true });

    const { state } = await runAction(teacher, await inviteTeacher(admin, job, teacher), 'accept');

    expect(state).toBe(expectedState);
  });
});

describe('the database', () => {
  it('refuses two overlapping bookings for one teacher', async () => {
    const { admin, teacher } = await createApplication('confirmed');
    await publishJob(admin);

    const update = server.orm.update(jobShifts).set({ teacherId: teacher.id });

    await expect(update).rejects.toMatchObject({ cause: { constraint: 'job_shifts_no_overlap' } });
  });

  it('refuses two confirmed applications for one job', async () => {
    const { job } = await createApplication('applied');
    await applyForJob(await createTeacher(), job);

    const update = server.orm.update(applications).set({ state: 'confirmed' });

    await expect(update).rejects.toMatchObject({
      cause: { constraint: 'applications_confirmed_unique' },
    });
  });
});

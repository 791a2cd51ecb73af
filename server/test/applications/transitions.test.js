import { describe, expect, it } from 'vitest';

import { APPLICATION_STATES } from '../../src/common/enums.js';
import { notifications } from '../../src/database/tables/index.js';
import { readBody, readItems } from '../support/api-client.js';
import {
  createApplication,
  reloadApplication,
  runAction,
  sendAction,
} from '../support/applications.js';
import { applyForJob, bookTeacher, cancelJob, inviteTeacher, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createAdmin, createColleague, createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

const INACTIVE_STATES = ['none', 'declined', 'withdrawn', 'lost'];
const OPEN_STATES = ['invited', 'applied', 'accepted'];

const countNotifications = () => server.orm.$count(notifications);

describe('apply', () => {
  it.each(INACTIVE_STATES)('moves %s to applied', async (state) => {
    const { teacher, job } = await createApplication(state);

    const { status, body } = await teacher.api.post(`/jobs/${job.id}/applications`);

    expect(status).toBe(201);
    expect(body).toMatchObject({ state: 'applied', origin: 'apply', withdrawalCause: null });
  });

  it.each(['invited', 'accepted', 'confirmed'])('is refused from %s', async (state) => {
    const { teacher, job } = await createApplication(state);

    const { status } = await teacher.api.post(`/jobs/${job.id}/applications`);

    expect(status).toBe(409);
  });

  it('has no side effects when retried', async () => {
    const { admin, teacher, job, application } = await createApplication('applied');
    server.clock.advanceTime({ minutes: 1 });

    expect(await applyForJob(teacher, job)).toEqual(application);
    expect(await listNotificationKinds(admin)).toEqual(['applied']);
  });
});

describe('invite', () => {
  it.each(INACTIVE_STATES)('moves %s to invited', async (state) => {
    const { admin, teacher, job } = await createApplication(state);

    const application = await inviteTeacher(admin, job, teacher);

    expect(application).toMatchObject({ state: 'invited', origin: 'invite' });
  });

  it.each(['applied', 'accepted'])('leaves %s as it is', async (state) => {
    const { admin, teacher, job, application } = await createApplication(state);

    await inviteTeacher(admin, job, teacher);

    expect(await reloadApplication(admin, application)).toMatchObject({ state });
  });

  it('skips the teachers of a batch who are not eligible', async () => {
    const { admin, teacher, job } = await createApplication('none');
    const ineligibleUsers = [
      await createTeacher({ distanceKm: 30 }),
      await createTeacher({ availableDays: [1] }),
      await createTeacher({ status: 'pending' }),
      admin,
    ];
    const teacherIds = [teacher, ...ineligibleUsers].map(({ id }) => id);

    const invited = await readItems(
      admin.api.post(`/jobs/${job.id}/invitations`).send({ teacherIds }),
    );

    expect(invited).toMatchObject([{ teacherId: teacher.id }]);
  });

  it('has no side effects when retried', async () => {
    const { admin, teacher, job, application } = await createApplication('invited');
    server.clock.advanceTime({ minutes: 1 });

    expect(await inviteTeacher(admin, job, teacher)).toEqual(application);
    expect(await listNotificationKinds(teacher)).toEqual(['invited']);
  });
});

describe.each([
  ['accept', 'teacher', ['invited'], ['accepted', 'confirmed']],
  ['decline', 'teacher', ['invited'], ['declined']],
  ['confirm', 'admin', ['applied', 'accepted'], ['confirmed']],
  ['withdraw', 'teacher', ['applied', 'accepted', 'confirmed'], ['withdrawn']],
  ['release', 'admin', ['confirmed'], ['withdrawn']],
])('%s', (action, actor, sourceStates, resultStates) => {
  const [targetState] = resultStates;
  const refusedStates = APPLICATION_STATES.filter(
    (state) => !sourceStates.includes(state) && !resultStates.includes(state),
  );

  it.each(sourceStates)(`moves %s to ${targetState}`, async (state) => {
    const { application, [actor]: user } = await createApplication(state);

    const response = await sendAction(user, application, action);

    expect(response).toMatchObject({ status: 200, body: { state: targetState } });
  });

  it.each(resultStates)('succeeds without side effects from %s', async (state) => {
    const { application, [actor]: user } = await createApplication(state);
    const notificationCount = await countNotifications();
    server.clock.advanceTime({ minutes: 1 });

    expect(await runAction(user, application, action)).toEqual(application);
    expect(await countNotifications()).toBe(notificationCount);
  });

  it.each(refusedStates)('is refused from %s', async (state) => {
    const { application, [actor]: user } = await createApplication(state);

    const { status } = await sendAction(user, application, action);

    expect(status).toBe(409);
  });
});

describe.each(OPEN_STATES)('an application that is %s', (state) => {
  it('is lost when another teacher is confirmed', async () => {
    const { admin, job, application } = await createApplication(state);

    await bookTeacher(admin, job, await createTeacher());

    expect(await reloadApplication(admin, application)).toMatchObject({ state: 'lost' });
  });

  it('is lost when the job ends unfilled', async () => {
    const { admin, job, application } = await createApplication(state);
    server.clock.advanceTime({ hours: 10 });

    await readBody(admin.api.post(`/jobs/${job.id}/complete`));

    expect(await reloadApplication(admin, application)).toMatchObject({ state: 'lost' });
  });

  it('is withdrawn when the teacher is confirmed for an overlapping job', async () => {
    const { admin, teacher, application } = await createApplication(state);
    const otherAdmin = await createAdmin();

    await bookTeacher(otherAdmin, await publishJob(otherAdmin), teacher);

    expect(await reloadApplication(admin, application)).toMatchObject({
      state: 'withdrawn',
      withdrawalCause: 'overlapping_booking',
    });
  });
});

describe.each([...OPEN_STATES, 'confirmed'])('an application that is %s', (state) => {
  const deactivated = { state: 'withdrawn', withdrawalCause: 'teacher_unavailable' };

  it('is withdrawn when the job is cancelled', async () => {
    const { admin, job, application } = await createApplication(state);

    await cancelJob(admin, job);

    expect(await reloadApplication(admin, application)).toMatchObject({
      state: 'withdrawn',
      withdrawalCause: 'job_cancelled',
    });
  });

  it('is withdrawn when the teacher is suspended', async () => {
    const { admin, teacher, application } = await createApplication(state);
    const verifier = await createVerifier();

    await verifier.api.post(`/verification/users/${teacher.id}/suspend`).send({ note: 'Review' });

    expect(await reloadApplication(admin, application)).toMatchObject(deactivated);
  });

  it('is withdrawn when the teacher is deleted', async () => {
    const { admin, teacher, application } = await createApplication(state);

    await teacher.api.delete('/me');

    expect(await reloadApplication(admin, application)).toMatchObject(deactivated);
  });
});

it.each([
  ['accept', 'invited', 'accepted'],
  ['decline', 'invited', 'declined'],
  ['withdraw', 'applied', 'withdrawn'],
  ['withdraw', 'confirmed', 'withdrawn'],
])('notifies every admin of %s from %s', async (action, state, expectedKind) => {
  const { admin, teacher, application } = await createApplication(state);
  const colleague = await createColleague(admin);

  await runAction(teacher, application, action);

  expect(await listNotificationKinds(colleague)).toEqual([expectedKind]);
});

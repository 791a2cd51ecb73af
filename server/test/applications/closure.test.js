import { describe, expect, it } from 'vitest';

import { Queue } from '../../src/tasks/queues.js';
import { readItems } from '../support/api-client.js';
import { createApplication, reloadApplication } from '../support/applications.js';
import { listHours } from '../support/hours.js';
import { cancelJob, getJob, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { CHATHAM_ISLANDS, createAdmin } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runScheduledTask } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

const SHIFT_END = '2027-02-04T15:30:00+13:00';

const sendComplete = (admin, job) => admin.api.post(`/jobs/${job.id}/complete`);

function runCompletionAt(instant) {
  server.clock.setTime(instant);
  return runScheduledTask(Queue.COMPLETE_JOBS);
}

describe('cancelling a job', () => {
  it.each([
    ['an open', 'none'],
    ['a filled', 'confirmed'],
  ])('cancels %s job', async (_description, state) => {
    const { admin, job } = await createApplication(state);

    expect(await cancelJob(admin, job)).toMatchObject({ state: 'cancelled', filledBy: null });
  });

  it('tells the booked teacher once, even when retried', async () => {
    const { admin, teacher, job } = await createApplication('confirmed');

    await cancelJob(admin, job);
    await cancelJob(admin, job);

    expect(await listNotificationKinds(teacher)).toEqual(['cancelled', 'confirmed']);
  });

  it("removes the teacher's booking", async () => {
    const { admin, teacher, job } = await createApplication('confirmed');

    await cancelJob(admin, job);

    expect(await readItems(teacher.api.get('/bookings?period=upcoming'))).toEqual([]);
  });

  it('keeps the hours already worked', async () => {
    const { admin, job } = await createApplication('confirmed', { endDate: '2027-02-09' });
    server.clock.setTime('2027-02-05T09:00:00+13:00');

    await cancelJob(admin, job);

    expect(await listHours(admin)).toMatchObject([
      { workDate: '2027-02-04', endTime: '15:30' },
      { workDate: '2027-02-05', endTime: '09:00' },
    ]);
  });

  it('is refused for a completed job', async () => {
    const { admin, job } = await createApplication('confirmed');
    await runCompletionAt('2027-02-05T00:00:00+13:00');

    const { body } = await admin.api.post(`/jobs/${job.id}/cancel`);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_ended' });
  });
});

describe('marking a job complete', () => {
  it('is refused before the last shift ends', async () => {
    const { admin, job } = await createApplication('confirmed');
    server.clock.setTime('2027-02-04T15:29:59+13:00');

    const { body } = await sendComplete(admin, job);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_not_ended' });
  });

  it('is offered once the last shift ends', async () => {
    const { admin, job } = await createApplication('confirmed');

    server.clock.setTime(SHIFT_END);

    expect(await getJob(admin, job)).toMatchObject({ adminView: { canComplete: true } });
  });

  it('completes the job and keeps its teacher', async () => {
    const { admin, teacher, job } = await createApplication('confirmed');
    server.clock.setTime(SHIFT_END);

    const { body } = await sendComplete(admin, job);

    expect(body).toMatchObject({ state: 'completed', filledBy: teacher.id });
  });

  it('succeeds when retried', async () => {
    const { admin, job } = await createApplication('confirmed');
    server.clock.setTime(SHIFT_END);
    await sendComplete(admin, job);

    const { status } = await sendComplete(admin, job);

    expect(status).toBe(200);
  });

  it('is refused for a cancelled job', async () => {
    const { admin, job } = await createApplication('none');
    await cancelJob(admin, job);
    server.clock.setTime(SHIFT_END);

    const { body } = await sendComplete(admin, job);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_cancelled' });
  });
});

describe('automatic completion', () => {
  it.each([
    ['filled', 'at 11:30 pm on the end date', '2027-02-04T23:30:00+13:00'],
    ['completed', 'at midnight', '2027-02-05T00:00:00+13:00'],
    ['completed', 'after a week of downtime', '2027-02-12T12:00:00+13:00'],
  ])('leaves a job %s %s', async (expectedState, _description, instant) => {
    const { admin, job } = await createApplication('confirmed');

    await runCompletionAt(instant);

    expect(await getJob(admin, job)).toMatchObject({ state: expectedState });
  });

  it('completes a Chatham Islands job at 11:30 pm in Auckland', async () => {
    const admin = await createAdmin({ organisation: CHATHAM_ISLANDS });
    const job = await publishJob(admin);

    await runCompletionAt('2027-02-04T23:30:00+13:00');

    expect(await getJob(admin, job)).toMatchObject({ state: 'completed' });
  });

  it('completes an unfilled job with no bookings', async () => {
    const { admin, job } = await createApplication('applied');

    await runCompletionAt('2027-02-05T00:00:00+13:00');

    expect(await getJob(admin, job)).toMatchObject({
      state: 'completed',
      adminView: { bookings: [] },
    });
  });

  it('closes open applications as lost', async () => {
    const { admin, application } = await createApplication('applied');

    await runCompletionAt('2027-02-05T00:00:00+13:00');

    expect(await reloadApplication(admin, application)).toMatchObject({ state: 'lost' });
  });

  it('leaves a cancelled job cancelled', async () => {
    const { admin, job } = await createApplication('none');
    await cancelJob(admin, job);

    await runCompletionAt('2027-02-05T00:00:00+13:00');

    expect(await getJob(admin, job)).toMatchObject({ state: 'cancelled' });
  });
});

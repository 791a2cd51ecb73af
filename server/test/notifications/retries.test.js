import { describe, expect, it, vi } from 'vitest';

import { readBody } from '../support/api-client.js';
import {
  createBookedJob,
  createMatchedJob,
  getDeliveryStatuses,
  listEmailTitles,
} from '../support/deliveries.js';
import { bookTeacher, cancelJob, inviteTeacher } from '../support/jobs.js';
import { createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { attemptQueuedTasks, runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';
import { suspendUser } from '../support/verification.js';

setUpServer();

async function attemptTasksWithoutSmtp() {
  await server.mailCatcher.stop();
  await attemptQueuedTasks();
  await server.mailCatcher.start();
}

describe('an SMTP outage', () => {
  it('records the email as failed meanwhile', async () => {
    const { teacher } = await createBookedJob();

    await attemptTasksWithoutSmtp();

    expect(await getDeliveryStatuses(teacher, 'confirmed')).toEqual({
      push: 'sent',
      email: 'failed',
    });
  });

  it('loses no email', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const otherTeacher = await createTeacher({ distanceKm: 5 });
    await inviteTeacher(admin, job, teacher);
    await attemptTasksWithoutSmtp();

    await runQueuedTasks();

    expect(listEmailTitles(teacher).sort()).toEqual(['New job 4.0 km away', 'You’re invited']);
    expect(listEmailTitles(otherTeacher)).toEqual(['New job 5.0 km away']);
  });

  it('replaces the failed record once the email is sent', async () => {
    const { teacher } = await createBookedJob();
    await attemptTasksWithoutSmtp();

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'confirmed')).toEqual({
      push: 'sent',
      email: 'sent',
    });
  });

  it('does not repeat the push', async () => {
    await createMatchedJob();
    await attemptTasksWithoutSmtp();

    await runQueuedTasks();

    expect(server.pushGateway.sentMessages).toHaveLength(1);
  });

  it('keeps the fallback email of a failed push', async () => {
    const { teacher } = await createMatchedJob({ notifyEmail: false });
    server.pushGateway.shouldFail = true;
    await attemptTasksWithoutSmtp();

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['New job 4.0 km away']);
  });
});

describe('a retry', () => {
  it('does not announce a booking that has been cancelled', async () => {
    const { admin, teacher, job } = await createBookedJob();
    await attemptTasksWithoutSmtp();
    await cancelJob(admin, job);

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['Job cancelled']);
  });

  it('does not offer a job that has been filled', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    await inviteTeacher(admin, job, teacher);
    await attemptTasksWithoutSmtp();
    await bookTeacher(admin, job, await createTeacher());

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['This job has been filled']);
  });

  it('does not offer a job that has ended', async () => {
    const { teacher } = await createMatchedJob();
    await attemptTasksWithoutSmtp();
    server.clock.setTime('2027-02-04T15:30:00+13:00');

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual([]);
  });

  it('does not offer a job to a teacher who has been suspended', async () => {
    const { teacher } = await createMatchedJob();
    await attemptTasksWithoutSmtp();
    await suspendUser(teacher);

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['Your account is suspended']);
  });

  it('sends nothing to an account that has been deleted', async () => {
    const { teacher } = await createMatchedJob();
    await attemptTasksWithoutSmtp();
    await readBody(teacher.api.delete('/me'));

    await runQueuedTasks();

    expect(server.mailCatcher.messages).toEqual([]);
  });
});

describe('a booking that is cancelled while its push awaits acknowledgement', () => {
  it('is not emailed as booked', async () => {
    const { admin, teacher, job } = await createBookedJob();
    vi.spyOn(server.pushGateway, 'send').mockImplementationOnce(() => cancelJob(admin, job));

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['Job cancelled']);
  });
});

describe('a refused recipient', () => {
  it('is recorded as failed after a 550, and not retried', async () => {
    const { teacher } = await createMatchedJob({ notifyPush: false });
    server.mailCatcher.refusals.set(teacher.email, 550);
    await attemptQueuedTasks();
    server.mailCatcher.refusals.clear();

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual({ email: 'failed' });
  });

  it.each([450, 550])('does not delay the rest of the batch after a %i', async (responseCode) => {
    const { teacher } = await createMatchedJob();
    const nextTeacher = await createTeacher({ distanceKm: 5 });
    server.mailCatcher.refusals.set(teacher.email, responseCode);

    await attemptQueuedTasks();

    expect(listEmailTitles(nextTeacher)).toEqual(['New job 5.0 km away']);
  });

  it('is the only one of the batch to be retried after a 450', async () => {
    const { teacher } = await createMatchedJob();
    const nextTeacher = await createTeacher({ distanceKm: 5 });
    server.mailCatcher.refusals.set(teacher.email, 450);
    await attemptQueuedTasks();
    server.mailCatcher.refusals.clear();

    await runQueuedTasks();

    const recipients = server.mailCatcher.messages.map(({ to }) => to.text);
    expect(recipients).toEqual([nextTeacher.email, teacher.email]);
  });

  it("is not named in the task's error", async () => {
    const { teacher } = await createMatchedJob();
    server.mailCatcher.refusals.set(teacher.email, 450);

    const [error] = await attemptQueuedTasks();

    expect(error.message).toBe('SMTP send failed: code=EENVELOPE responseCode=450');
  });
});

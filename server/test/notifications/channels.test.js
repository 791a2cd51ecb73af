import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { runAction } from '../support/applications.js';
import {
  createBookedJob,
  createMatchedJob,
  getDeliveryStatuses,
  listEmailTitles,
  registerPushToken,
} from '../support/deliveries.js';
import { cancelJob, inviteTeacher, publishJob } from '../support/jobs.js';
import { listNotifications } from '../support/notifications.js';
import { createAdmin, createSession, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';
import { suspendUser } from '../support/verification.js';

setUpServer();

const CHANNELS_OFF = { notifyPush: false, notifyEmail: false };

describe('delivering a new job', () => {
  it.each([
    [true, true, false, { push: 'sent', email: 'sent' }],
    [true, true, true, { push: 'failed', email: 'sent' }],
    [true, false, false, { push: 'sent' }],
    [true, false, true, { push: 'failed', email: 'sent' }],
    [false, true, false, { email: 'sent' }],
    [false, false, false, {}],
  ])(
    'with notifyPush=%s notifyEmail=%s shouldFail=%s records %j',
    async (notifyPush, notifyEmail, shouldFail, expectedStatuses) => {
      const { teacher } = await createMatchedJob({ notifyPush, notifyEmail });
      server.pushGateway.shouldFail = shouldFail;

      await runQueuedTasks();

      expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual(expectedStatuses);
    },
  );

  it.each([true, false])(
    'sends one email after a failed push with notifyEmail=%s',
    async (notifyEmail) => {
      const { teacher } = await createMatchedJob({ notifyEmail });
      server.pushGateway.shouldFail = true;

      await runQueuedTasks();

      expect(listEmailTitles(teacher)).toEqual(['New job 4.0 km away']);
    },
  );

  it('sends nothing with both channels off', async () => {
    await createMatchedJob(CHANNELS_OFF);

    await runQueuedTasks();

    expect([...server.mailCatcher.messages, ...server.pushGateway.sentMessages]).toEqual([]);
  });

  it('falls back to email when no device is registered', async () => {
    const teacher = await createTeacher({ notifyEmail: false });
    await publishJob(await createAdmin());

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual({
      push: 'failed',
      email: 'sent',
    });
  });

  it('pushes the text and the ids that the app opens', async () => {
    const { teacher, job, pushToken } = await createMatchedJob();

    await runQueuedTasks();

    const [notification] = await listNotifications(teacher);
    expect(server.pushGateway.sentMessages).toEqual([
      {
        token: pushToken,
        title: 'New job 4.0 km away',
        body: expect.stringMatching(/^Little Kōwhai Early Learning, Thu\s4\sFeb at\s7:30\sam$/),
        data: { notificationId: notification.id, kind: 'new_job', jobId: job.id },
      },
    ]);
  });

  it("pushes to each of the teacher's devices", async () => {
    const { teacher, pushToken } = await createMatchedJob();
    const secondToken = await registerPushToken(await createSession(teacher));

    await runQueuedTasks();

    const tokens = server.pushGateway.sentMessages.map(({ token }) => token);
    expect(tokens.sort()).toEqual([pushToken, secondToken].sort());
  });

  it('does not push to a device that has signed out', async () => {
    const { teacher } = await createMatchedJob();
    await readBody(teacher.api.post('/auth/sign-out'));

    await runQueuedTasks();

    expect(server.pushGateway.sentMessages).toEqual([]);
  });

  it('records the time of each delivery', async () => {
    const { teacher } = await createMatchedJob({ notifyPush: false });
    server.clock.setTime('2027-02-03T17:20:00Z');

    await runQueuedTasks();

    const [{ deliveries }] = await listNotifications(teacher);
    expect(deliveries).toEqual([
      { channel: 'email', status: 'sent', sentAt: '2027-02-03T17:20:00.000Z' },
    ]);
  });

  it('emails the best score first, across batches', async () => {
    const worstFirst = [];
    for (let index = 0; index < 23; index += 1) {
      worstFirst.push(await createTeacher({ distanceKm: 9 - index * 0.3 }));
    }
    await publishJob(await createAdmin());

    await runQueuedTasks();

    const recipients = server.mailCatcher.messages.map(({ to }) => to.text);
    expect(recipients).toEqual(worstFirst.map(({ email }) => email).reverse());
  });
});

describe('with both channels off', () => {
  it('emails a confirmation', async () => {
    const { teacher } = await createBookedJob(CHANNELS_OFF);

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['You’re booked']);
  });

  it('emails a cancellation', async () => {
    const { admin, teacher, job } = await createBookedJob(CHANNELS_OFF);
    await cancelJob(admin, job);

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['Job cancelled']);
  });

  it('emails a withdrawal', async () => {
    const { admin, teacher, application } = await createBookedJob({ displayName: 'Mere Paki' });
    await readBody(admin.api.patch('/me').send(CHANNELS_OFF));
    await runAction(teacher, application, 'withdraw', { reason: 'Sick' });

    await runQueuedTasks();

    expect(listEmailTitles(admin)).toEqual(['Mere Paki is no longer booked']);
  });

  it('emails a verification decision', async () => {
    const teacher = await createTeacher(CHANNELS_OFF);
    await suspendUser(teacher);

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['Your account is suspended']);
  });

  it('shows an invitation in Alerts only', async () => {
    const { admin, teacher, job } = await createMatchedJob(CHANNELS_OFF);
    await inviteTeacher(admin, job, teacher);

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'invited')).toEqual({});
  });
});

import { describe, expect, it } from 'vitest';

import { SocketPushGateway } from '../../src/realtime/socket-push.gateway.js';
import { createMatchedJob, getDeliveryStatuses, registerPushToken } from '../support/deliveries.js';
import { publishJob } from '../support/jobs.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { connectSocket, flushEvents } from '../support/sockets.js';
import { runQueuedTasks } from '../support/tasks.js';

setUpServer({ PushGateway: SocketPushGateway });

const PUSH_ONLY = { notifyEmail: false };
const FALLBACK_STATUSES = { push: 'failed', email: 'sent' };

async function connectDevice(user, { isDisplayed }) {
  const socket = await connectSocket(user);
  socket.on('push', (_message, acknowledge) => acknowledge(isDisplayed));
  return socket;
}

describe('a push over the socket', () => {
  it('carries the title, body and data', async () => {
    const { teacher, job } = await createMatchedJob(PUSH_ONLY);
    const socket = await connectDevice(teacher, { isDisplayed: true });

    await runQueuedTasks();

    expect(Object.fromEntries(socket.receivedEvents).push).toMatchObject({
      title: 'New job 4.0 km away',
      body: expect.stringMatching(/^Little Kōwhai Early Learning, Thu\s4\sFeb at\s7:30\sam$/),
      data: { kind: 'new_job', jobId: job.id },
    });
  });

  it('is sent when the device acknowledges that it displayed it', async () => {
    const { teacher } = await createMatchedJob(PUSH_ONLY);
    await connectDevice(teacher, { isDisplayed: true });

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual({ push: 'sent' });
  });

  it('falls back to email when the device could not display it', async () => {
    const { teacher } = await createMatchedJob(PUSH_ONLY);
    await connectDevice(teacher, { isDisplayed: false });

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual(FALLBACK_STATUSES);
  });

  it('falls back to email when the device does not acknowledge', async () => {
    const { teacher } = await createMatchedJob(PUSH_ONLY);
    await connectSocket(teacher);

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual(FALLBACK_STATUSES);
  });

  it('falls back to email when no device is connected', async () => {
    const { teacher } = await createMatchedJob(PUSH_ONLY);

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual(FALLBACK_STATUSES);
  });

  it("is sent although the device's previous socket does not acknowledge", async () => {
    const { teacher } = await createMatchedJob(PUSH_ONLY);
    await connectSocket(teacher);
    await connectDevice(teacher, { isDisplayed: true });

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual({ push: 'sent' });
  });

  it('reaches a device that registers after connecting', async () => {
    const teacher = await createTeacher(PUSH_ONLY);
    await connectDevice(teacher, { isDisplayed: true });
    await registerPushToken(teacher);
    await publishJob(await createAdmin());

    await runQueuedTasks();

    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual({ push: 'sent' });
  });

  it('does not reach the session that held the token before', async () => {
    const previousUser = await createTeacher({ distanceKm: 30 });
    const pushToken = await registerPushToken(previousUser);
    const previousSocket = await connectDevice(previousUser, { isDisplayed: true });
    await registerPushToken(await createTeacher(), pushToken);
    await publishJob(await createAdmin());

    await runQueuedTasks();

    expect(await flushEvents(previousSocket)).toEqual([]);
  });
});

import { describe, expect, it, vi } from 'vitest';

import { ShiftsRepository } from '../../src/jobs/shifts.repository.js';
import { createMatchedJob, listEmailTitles } from '../support/deliveries.js';
import { applyForJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { setUpServer } from '../support/set-up-server.js';
import { connectSocket, flushEvents } from '../support/sockets.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

/** Fails a confirmation at a step that follows its notification and its event. */
async function rollBackConfirmation(admin, application) {
  vi.spyOn(server.app.get(ShiftsRepository), 'assignOpenShifts').mockRejectedValueOnce(
    new Error('Injected failure'),
  );
  await admin.api.post(`/applications/${application.id}/confirm`).expect(500);
}

describe('a rolled-back confirmation', () => {
  it('leaves no notification', async () => {
    const { admin, teacher, job } = await createMatchedJob();

    await rollBackConfirmation(admin, await applyForJob(teacher, job));

    expect(await listNotificationKinds(teacher)).toEqual([]);
  });

  it('is not emailed', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    await rollBackConfirmation(admin, await applyForJob(teacher, job));

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).not.toContain('You’re booked');
  });

  it('emits no event', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectSocket(teacher);
    const application = await applyForJob(teacher, job);
    await expect.poll(() => socket.receivedEvents.splice(0)).toHaveLength(1);

    await rollBackConfirmation(admin, application);

    expect(await flushEvents(socket)).toEqual([]);
  });
});

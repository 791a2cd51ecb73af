import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { FileStore } from '../../src/files/file-store.js';
import { JobsRepository } from '../../src/jobs/jobs.repository.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { Queue } from '../../src/tasks/queues.js';
import { readBody } from '../support/api-client.js';
import { createBookedJob } from '../support/deliveries.js';
import { listStoredFilePaths, uploadFile } from '../support/files.js';
import { publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { deleteAccount } from '../support/onboarding.js';
import { createAdmin, createTeacher, createTeachers } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runScheduledTask } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

/** Runs the task with the first call of the provider's method failing. The task must fail too. */
async function runWithOneFailure(queue, Provider, methodName) {
  const error = new Error('Injected failure');
  const spy = vi.spyOn(server.app.get(Provider), methodName).mockRejectedValueOnce(error);
  onTestFinished(() => spy.mockRestore());
  await expect(runScheduledTask(queue)).rejects.toBe(error);
}

async function countReminders(users) {
  const kinds = await Promise.all(users.map(listNotificationKinds));
  return kinds.flat().filter((kind) => kind === 'reminder').length;
}

describe('a scheduled task that fails on the first of two rows', () => {
  it('purges the second user', async () => {
    for (const teacher of await createTeachers(2)) {
      await uploadFile(teacher);
      await deleteAccount(teacher);
    }

    await runWithOneFailure(Queue.PURGE_DELETED_USERS, FileStore, 'deleteOwnerDirectory');

    expect(await listStoredFilePaths()).toHaveLength(1);
  });

  it('deletes the second unattached file', async () => {
    const teacher = await createTeacher();
    await Promise.all([uploadFile(teacher), uploadFile(teacher)]);
    server.clock.advanceTime({ days: 8 });

    await runWithOneFailure(Queue.DELETE_UNATTACHED_FILES, FileStore, 'deleteContent');

    expect(await listStoredFilePaths()).toHaveLength(1);
  });

  it('completes the second job', async () => {
    const admin = await createAdmin();
    await Promise.all([publishJob(admin), publishJob(admin)]);
    server.clock.advanceTime({ days: 1 });

    await runWithOneFailure(Queue.COMPLETE_JOBS, JobsRepository, 'updateJob');

    const { stateCounts } = await readBody(admin.api.get('/jobs'));
    expect(stateCounts).toMatchObject({ open: 1, completed: 1 });
  });

  it('reminds the admin of the second open job', async () => {
    const admin = await createAdmin();
    await Promise.all([publishJob(admin), publishJob(admin)]);
    server.clock.advanceTime({ minutes: 15 });

    await runWithOneFailure(Queue.SEND_JOB_REMINDERS, NotificationsService, 'notifyUsers');

    expect(await countReminders([admin])).toBe(1);
  });

  it('reminds the teacher of the second booking', async () => {
    const first = await createBookedJob({}, { startDate: '2027-02-05' });
    const second = await createBookedJob({}, { startDate: '2027-02-05' });
    server.clock.advanceTime({ hours: 12 });

    await runWithOneFailure(Queue.SEND_JOB_REMINDERS, NotificationsService, 'notifyUsers');

    expect(await countReminders([first.teacher, second.teacher])).toBe(1);
  });

  it('reminds the holder of the second police vet', async () => {
    const teachers = await createTeachers(2, { policeVetDate: '2024-03-01' });

    await runWithOneFailure(Queue.SEND_POLICE_VET_REMINDERS, NotificationsService, 'notifyUsers');

    expect(await countReminders(teachers)).toBe(1);
  });
});

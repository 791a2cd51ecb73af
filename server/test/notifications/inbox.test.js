import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { createMatchedJob } from '../support/deliveries.js';
import { applyForJob, inviteTeacher, refreshShortlist } from '../support/jobs.js';
import { listNotificationKinds, listNotifications } from '../support/notifications.js';
import { createTeacher, setPreference } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

async function notifyOfJobAndInvitation() {
  const { admin, teacher, job } = await createMatchedJob();
  await runQueuedTasks();
  await inviteTeacher(admin, job, teacher);
  const [invitation] = await listNotifications(teacher);
  return { admin, teacher, job, invitation };
}

async function getUnreadCount(user) {
  const { unreadCount } = await readBody(user.api.get('/notifications/unread-count'));
  return unreadCount;
}

describe('listing notifications', () => {
  it('shows each event once, newest first', async () => {
    const { teacher } = await notifyOfJobAndInvitation();

    expect(await listNotificationKinds(teacher)).toEqual(['invited', 'new_job']);
  });

  it('continues from the cursor', async () => {
    const { teacher } = await notifyOfJobAndInvitation();
    const { nextCursor } = await readBody(teacher.api.get('/notifications?limit=1'));

    const page = await readBody(teacher.api.get('/notifications').query({ cursor: nextCursor }));

    expect(page).toMatchObject({ items: [{ kind: 'new_job' }], nextCursor: null });
  });

  it('does not repeat a new job after its shortlist is rebuilt', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    await runQueuedTasks();

    await refreshShortlist(admin, job);
    await runQueuedTasks();

    expect(await listNotificationKinds(teacher)).toEqual(['new_job']);
  });

  it("identifies an admin's job by its age group", async () => {
    const { admin, teacher, job } = await createMatchedJob({ displayName: 'Mere Paki' });

    await applyForJob(teacher, job);

    expect(await listNotifications(admin)).toMatchObject([
      {
        title: 'Mere Paki applied',
        body: expect.stringMatching(/^Under 2s, Thu\s4\sFeb at\s7:30\sam$/),
      },
    ]);
  });

  it("hides a deleted teacher's name at once", async () => {
    const { admin, teacher, job } = await createMatchedJob();
    await applyForJob(teacher, job);

    await readBody(teacher.api.delete('/me'));

    const notifications = await listNotifications(admin);
    expect(notifications.at(-1).title).toBe('Former reliever applied');
  });

  it('leaves out an organisation that has blocked the teacher', async () => {
    const { admin, teacher } = await notifyOfJobAndInvitation();

    await setPreference(admin, teacher, 'blocked');

    expect(await listNotifications(teacher)).toEqual([]);
    expect(await getUnreadCount(teacher)).toBe(0);
  });
});

describe('unread notifications', () => {
  it('are counted', async () => {
    const { teacher } = await notifyOfJobAndInvitation();

    expect(await getUnreadCount(teacher)).toBe(2);
  });

  it('can be marked read one at a time', async () => {
    const { teacher, invitation } = await notifyOfJobAndInvitation();

    await readBody(teacher.api.post(`/notifications/${invitation.id}/read`));

    expect(await getUnreadCount(teacher)).toBe(1);
  });

  it('can all be marked read', async () => {
    const { teacher } = await notifyOfJobAndInvitation();

    await readBody(teacher.api.post('/notifications/read'));

    expect(await getUnreadCount(teacher)).toBe(0);
  });

  it('keep the time at which they were first read', async () => {
    const { teacher, invitation } = await notifyOfJobAndInvitation();
    await readBody(teacher.api.post(`/notifications/${invitation.id}/read`));
    server.clock.advanceTime({ minutes: 5 });

    await readBody(teacher.api.post('/notifications/read'));

    expect(await listNotifications(teacher)).toMatchObject([
      { readAt: '2027-02-03T17:15:00.000Z' },
      { readAt: '2027-02-03T17:20:00.000Z' },
    ]);
  });

  it('stay unread when another user marks all read', async () => {
    const { admin, teacher } = await notifyOfJobAndInvitation();

    await readBody(admin.api.post('/notifications/read'));

    expect(await getUnreadCount(teacher)).toBe(2);
  });

  it('give 404 when another user marks one read', async () => {
    const { invitation } = await notifyOfJobAndInvitation();
    const otherTeacher = await createTeacher();

    const response = await otherTeacher.api.post(`/notifications/${invitation.id}/read`);

    expect(response.status).toBe(404);
  });
});

import { describe, expect, it } from 'vitest';

import { readBody, readItems, readPages } from '../support/api-client.js';
import { createApplication, runAction } from '../support/applications.js';
import { getShortlist, inviteTeacher, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createAdmin, createTeacher, createTeachers, setPreference } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';

setUpServer();

async function createPreference(preference, applicationState = 'none') {
  const context = await createApplication(applicationState);
  await setPreference(context.admin, context.teacher, preference);
  return context;
}

describe('a favourite', () => {
  const getShortlistPage = (admin, job) => readBody(admin.api.get(`/jobs/${job.id}/shortlist`));

  it('is marked in the top 10 with an unchanged score, and not repeated below it', async () => {
    const { admin, job } = await createPreference('favourite');

    expect(await getShortlistPage(admin, job)).toMatchObject({
      items: [{ score: 64, teacher: { preference: 'favourite' } }],
      favourites: [],
    });
  });

  it('is listed below the top 10 when outside it', async () => {
    const { admin, teacher } = await createPreference('favourite');
    await createTeachers(10, { distanceKm: 1 });

    const { favourites } = await getShortlistPage(admin, await publishJob(admin));

    expect(favourites).toMatchObject([{ teacherId: teacher.id, rank: null, score: 64 }]);
  });

  it('is not listed when ineligible', async () => {
    const { admin } = await createPreference('favourite');

    const job = await publishJob(admin, { sector: 'primary' });

    expect(await getShortlistPage(admin, job)).toMatchObject({ items: [], favourites: [] });
  });
});

describe('a block', () => {
  it('removes the teacher from a stored shortlist', async () => {
    const { admin, job } = await createPreference('blocked');

    expect(await getShortlist(admin, job)).toEqual([]);
  });

  it('removes the teacher from the applicants', async () => {
    const { admin, job } = await createPreference('blocked', 'applied');

    expect(await readItems(admin.api.get(`/jobs/${job.id}/applications`))).toEqual([]);
  });

  it('prevents an invitation', async () => {
    const { admin, teacher, job } = await createPreference('blocked');

    expect(await inviteTeacher(admin, job, teacher)).toBeUndefined();
  });

  it("removes only that organisation's jobs from the teacher's list", async () => {
    const { teacher } = await createPreference('blocked', 'applied');

    const otherJob = await publishJob(await createAdmin());

    expect(await readItems(teacher.api.get('/jobs'))).toMatchObject([{ id: otherJob.id }]);
  });

  it("removes the reopened job from a released teacher's list", async () => {
    const { admin, teacher, application } = await createPreference('blocked', 'confirmed');

    await runAction(admin, application, 'release');

    expect(await readItems(teacher.api.get('/jobs'))).toEqual([]);
  });

  it("stops the teacher's alerts", async () => {
    const { admin, teacher } = await createPreference('blocked');

    await publishJob(admin);
    await runQueuedTasks();

    expect(await listNotificationKinds(teacher)).toEqual([]);
  });

  it("stops the admins' alerts about the teacher's hidden application", async () => {
    const { admin, teacher, application } = await createPreference('blocked', 'applied');

    await runAction(teacher, application, 'withdraw');

    expect(await listNotificationKinds(admin)).not.toContain('withdrawn');
  });

  it('leaves an existing booking in place', async () => {
    const { teacher, job } = await createPreference('blocked', 'confirmed');

    expect(await readItems(teacher.api.get('/bookings'))).toMatchObject([{ jobId: job.id }]);
  });

  it('can be undone', async () => {
    const { admin, teacher, job } = await createPreference('blocked');

    await setPreference(admin, teacher, null);

    expect(await getShortlist(admin, job)).toMatchObject([{ teacherId: teacher.id }]);
  });
});

it('gives 404 for a teacher whom the organisation has never been shown', async () => {
  const { teacher } = await createApplication('applied');
  const otherAdmin = await createAdmin();

  const { status } = await otherAdmin.api
    .put(`/teachers/${teacher.id}/preference`)
    .send({ preference: 'favourite' });

  expect(status).toBe(404);
});

it('pages the teachers with a preference by name, ignoring case and macrons', async () => {
  const teachers = await Promise.all(
    ['Zoe', 'Āwhina', 'ben'].map((displayName) => createTeacher({ displayName })),
  );
  const { admin } = await createPreference('blocked');
  await Promise.all(teachers.map((teacher) => setPreference(admin, teacher, 'favourite')));

  expect(await readPages(admin, '/teachers?preference=favourite')).toMatchObject([
    [{ displayName: 'Āwhina' }, { displayName: 'ben' }],
    [{ displayName: 'Zoe' }],
  ]);
});

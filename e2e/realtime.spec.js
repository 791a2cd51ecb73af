import { expect } from '@playwright/test';

import { getButton, getText } from './support/controls.js';
import { test } from './support/fixtures.js';
import { getJobCard, postJob } from './support/jobScreens.js';
import { applyForJob, createAdmin, createTeacher, publishJob } from './support/server.js';

test('a new job appears in a teacher’s open list with no refresh', async ({ openApp }) => {
  const teacherPage = await openApp(await createTeacher());
  await expect(getText(teacherPage, 'No jobs near you just now')).toBeVisible();
  const adminPage = await openApp(await createAdmin({ organisation: { name: 'Tūī Kindy' } }));

  await postJob(adminPage);

  await expect(getJobCard(teacherPage, 'Tūī Kindy')).toBeVisible();
});

test('an open job says that someone else got it, with no refresh', async ({ openApp }) => {
  const admin = await createAdmin();
  const teacher = await createTeacher();
  const job = await publishJob(admin);
  await applyForJob(await createTeacher({ displayName: 'Aroha' }), job);
  const teacherPage = await openApp(teacher);
  await getJobCard(teacherPage).tap();
  await expect(getButton(teacherPage, 'Apply')).toBeEnabled();
  const adminPage = await openApp(admin);

  await getButton(adminPage, 'Confirm Aroha').tap();

  await expect(getText(teacherPage, 'Someone else got this one')).toBeVisible();
  await expect(getButton(teacherPage, 'Apply')).toBeHidden();
});

test('pressing a push notification opens its job', async ({ openApp }) => {
  const page = await openApp(await createTeacher({ distanceKm: 4 }));
  await Promise.all([
    page.waitForResponse('**/push-token'),
    getButton(page, 'Turn on notifications').tap(),
  ]);
  await publishJob(await createAdmin(), { notes: 'Bring a sunhat.' });

  await page.getByRole('button', { name: 'Notification: New job 4.0 km away' }).tap();

  await expect(getText(page, 'Bring a sunhat.')).toBeVisible();
  await expect(getButton(page, 'Apply')).toBeEnabled();
});

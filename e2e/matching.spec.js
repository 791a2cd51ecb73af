import { expect } from '@playwright/test';

import { getButton, getText } from './support/controls.js';
import { test } from './support/fixtures.js';
import { getInviteButtons, getJobCard, openProfileLink, postJob } from './support/jobScreens.js';
import { expectEmail, listEmailSubjects } from './support/mail.js';
import { createAdmin, createTeacher, listNotifications } from './support/server.js';
import { waitForQueuedTasks } from './support/tasks.js';

test('acceptance check 5: only a teacher whose radius reaches the job is shortlisted and notified', async ({
  openApp,
}) => {
  const nearTeacher = await createTeacher({ displayName: 'Aroha', distanceKm: 4, radiusKm: 10 });
  const farTeacher = await createTeacher({ displayName: 'Ben', distanceKm: 30, radiusKm: 10 });
  const page = await openApp(await createAdmin());

  await postJob(page);

  await expect(getInviteButtons(page)).toHaveAccessibleName('Invite Aroha');
  await expect(getText(page, '64 match · 4.0 km away')).toBeVisible();
  await expectEmail(nearTeacher, 'New job 4.0 km away');
  await waitForQueuedTasks();
  expect(listEmailSubjects(farTeacher)).toEqual([]);
  expect(await listNotifications(farTeacher)).toEqual([]);
});

test('acceptance check 6: a job that requires a qualification excludes an unqualified teacher', async ({
  openApp,
}) => {
  await createTeacher({ displayName: 'Aroha', qualified: true, distanceKm: 8 });
  await createTeacher({ displayName: 'Ben', qualified: false, distanceKm: 1 });
  const page = await openApp(await createAdmin());

  await postJob(page, { qualifiedRequired: true });

  await expect(getInviteButtons(page)).toHaveAccessibleName('Invite Aroha');
});

test('Thursday to Tuesday over Waitangi weekend matches a teacher who never works Mondays', async ({
  openApp,
}) => {
  const teacher = await createTeacher({ displayName: 'Aroha', availableDays: [2, 3, 4, 5] });
  const adminPage = await openApp(await createAdmin());

  await postJob(adminPage, { startDate: '2027-02-04', endDate: '2027-02-09' });

  await expect(getButton(adminPage, 'Invite Aroha')).toBeVisible();
  const teacherPage = await openApp(teacher);
  await getJobCard(teacherPage).tap();
  await expect(getText(teacherPage, 'Thu 4, Fri 5 and Tue 9 Feb')).toBeVisible();
});

test('a teacher who is away next Wednesday is matched only for the Wednesday after', async ({
  openApp,
}) => {
  const teacherPage = await openApp(await createTeacher({ displayName: 'Aroha' }));
  const adminPage = await openApp(await createAdmin());
  await openProfileLink(teacherPage, 'Availability');

  // The calendar updates optimistically, so only the response shows that the date is saved.
  await Promise.all([
    teacherPage.waitForResponse((response) => response.request().method() === 'PUT'),
    getButton(teacherPage, 'Wednesday 10 February, Available').tap(),
  ]);

  await expect(getButton(teacherPage, 'Wednesday 10 February, Away')).toBeVisible();
  await postJob(adminPage, { startDate: '2027-02-10' });
  await expect(getText(adminPage, 'No matches yet')).toBeVisible();
  await getButton(adminPage, 'Back').tap();
  await postJob(adminPage, { startDate: '2027-02-17' });
  await expect(getButton(adminPage, 'Invite Aroha')).toBeVisible();
});

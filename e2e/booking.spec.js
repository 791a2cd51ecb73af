import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getButton, getControl, getHeading, getTab, getText } from './support/controls.js';
import { test } from './support/fixtures.js';
import { expectAlert, getJobCard, openProfileLink } from './support/jobScreens.js';
import { expectEmail } from './support/mail.js';
import {
  applyForJob,
  bookTeacher,
  createAdmin,
  createTeacher,
  publishJob,
  reloadApplication,
} from './support/server.js';

async function downloadHoursCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share CSV').tap(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('acceptance check 7: an accepted invitation gives the provider a Confirm button', async ({
  openApp,
}) => {
  const admin = await createAdmin();
  const teacher = await createTeacher({ displayName: 'Aroha' });
  await publishJob(admin);
  const adminPage = await openApp(admin);
  await getJobCard(adminPage).tap();
  await getButton(adminPage, 'Invite Aroha').tap();
  await expectEmail(teacher, 'You’re invited');
  const teacherPage = await openApp(teacher);
  await getJobCard(teacherPage, 'Invited').tap();

  await getButton(teacherPage, 'Accept').tap();

  await expect(getText(teacherPage, 'You’ve accepted')).toBeVisible();
  await expect(getButton(adminPage, 'Confirm Aroha')).toBeEnabled();
});

test('acceptance check 8: confirming one of two applicants fills the job and notifies both', async ({
  openApp,
}) => {
  const admin = await createAdmin();
  const confirmedTeacher = await createTeacher({ displayName: 'Aroha' });
  const otherTeacher = await createTeacher({ displayName: 'Ben' });
  const job = await publishJob(admin);
  await applyForJob(confirmedTeacher, job);
  const otherApplication = await applyForJob(otherTeacher, job);
  const adminPage = await openApp(admin);
  await getJobCard(adminPage).tap();
  await expect(getButton(adminPage, /^Confirm/)).toHaveCount(2);

  await getButton(adminPage, 'Confirm Aroha').tap();

  await expect(getHeading(adminPage, 'Aroha is booked')).toBeVisible();
  await expect(getText(adminPage, /^Filled$/)).toBeVisible();
  expect(await reloadApplication(admin, otherApplication)).toMatchObject({ state: 'lost' });
  await expectEmail(confirmedTeacher, 'You’re booked');
  await expectEmail(otherTeacher, 'This job has been filled');
  await expectAlert(await openApp(confirmedTeacher), 'You’re booked');
  await expectAlert(await openApp(otherTeacher), 'This job has been filled');
});

test('after a withdrawal on day one of three, the export credits each teacher with their days', async ({
  openApp,
  setTime,
}) => {
  const admin = await createAdmin();
  const firstTeacher = await createTeacher({
    displayName: 'Mere Tāwhiri',
    registrationNo: '111111',
  });
  const secondTeacher = await createTeacher({ displayName: 'Ben Cole', registrationNo: '222222' });
  const job = await publishJob(admin, {
    startDate: '2027-02-09',
    endDate: '2027-02-11',
    hourlyRateCents: 3650,
  });
  await bookTeacher(admin, job, firstTeacher);
  await setTime('2027-02-09T17:00:00+13:00');

  const firstTeacherPage = await openApp(firstTeacher);
  await getTab(firstTeacherPage, 'My bookings').tap();
  await getJobCard(firstTeacherPage).tap();
  await getButton(firstTeacherPage, 'Withdraw from booking').tap();
  await getControl(firstTeacherPage, 'radio', 'I’m unwell').tap();
  await getButton(firstTeacherPage, 'Withdraw').tap();
  await expectEmail(admin, 'Mere Tāwhiri is no longer booked');
  const secondTeacherPage = await openApp(secondTeacher);
  await getJobCard(secondTeacherPage, '2 days').tap();
  await getButton(secondTeacherPage, 'Apply').tap();
  const adminPage = await openApp(admin);
  await getButton(adminPage, 'Confirm Ben Cole').tap();
  await expectEmail(secondTeacher, 'You’re booked');
  await openProfileLink(adminPage, 'Booked hours');
  const csv = await downloadHoursCsv(adminPage);

  expect(csv.trimEnd().split('\r\n')).toEqual([
    '\uFEFFDate,Start,Finish,Teacher,Qualified,Registration number,Age group,Hours,Hourly rate',
    '2027-02-09,07:30,15:30,Mere Tāwhiri,Yes,111111,Under 2s,8,36.50',
    '2027-02-10,07:30,15:30,Ben Cole,Yes,222222,Under 2s,8,36.50',
    '2027-02-11,07:30,15:30,Ben Cole,Yes,222222,Under 2s,8,36.50',
  ]);
});

import { expect } from '@playwright/test';

import { getButton, getHeading, getTab, getText, getTextbox } from './support/controls.js';
import { test } from './support/fixtures.js';
import { getJobCard, openProfileLink, postJob } from './support/jobScreens.js';
import {
  openReview,
  signInAsNewVerifier,
  signUpProvider,
  signUpTeacher,
  verifyPerson,
} from './support/joiningScreens.js';
import { createTeacher } from './support/server.js';

test('acceptance check 11: deletion signs the teacher out and removes her from shortlists', async ({
  openApp,
}) => {
  const teacher = { email: 'mere@example.com', displayName: 'Mere Tāwhiri' };
  const admin = {
    email: 'sina@example.com',
    displayName: 'Sina Leota',
    organisationName: 'Tūī Kindy',
  };
  const [teacherPage, adminPage, verifierPage] = await Promise.all([
    openApp(),
    openApp(),
    openApp(),
  ]);
  await signUpTeacher(teacherPage, teacher);
  await signUpProvider(adminPage, admin);
  await signInAsNewVerifier(verifierPage);
  await verifyPerson(verifierPage, admin);
  await verifyPerson(verifierPage, teacher);
  await postJob(adminPage);
  await expect(getButton(adminPage, 'Invite Mere Tāwhiri')).toBeVisible();
  await getButton(adminPage, 'Back').tap();

  await openProfileLink(teacherPage, 'Delete account');
  await getButton(teacherPage, 'Delete my account').tap();

  await expect(getHeading(teacherPage, 'Sign in or join')).toBeVisible();
  await getJobCard(adminPage).tap();
  await expect(
    getText(adminPage, 'No matches yet — the job is visible to local relievers.'),
  ).toBeVisible();
  await expect(getText(adminPage, 'Mere Tāwhiri')).toBeHidden();
});

test('a suspension replaces the teacher’s open tabs at once', async ({ openApp }) => {
  const teacher = await createTeacher();
  const teacherPage = await openApp(teacher);
  await expect(getText(teacherPage, 'No jobs near you just now')).toBeVisible();
  const verifierPage = await openApp();
  await signInAsNewVerifier(verifierPage);
  await getTab(verifierPage, 'People').tap();
  await openReview(verifierPage, teacher);

  await getButton(verifierPage, /^Suspend/).tap();
  await getTextbox(verifierPage, 'Your note to them').fill('Your registration has lapsed.');
  await getButton(verifierPage, 'Suspend and send note').tap();

  await expect(getHeading(teacherPage, 'Your account is suspended')).toBeVisible();
  await expect(getText(teacherPage, 'Your registration has lapsed.')).toBeVisible();
  await expect(getTab(teacherPage, 'Jobs')).toBeHidden();
});

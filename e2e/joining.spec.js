import { expect } from '@playwright/test';

import { getButton, getHeading, getTab, getText, getTextbox } from './support/controls.js';
import { test } from './support/fixtures.js';
import {
  openReview,
  passIdAndPoliceVet,
  signInAsNewVerifier,
  signUpColleague,
  signUpProvider,
  signUpTeacher,
  verifyPerson,
} from './support/joiningScreens.js';
import { postJob } from './support/jobScreens.js';
import { expectEmail } from './support/mail.js';
import { createAdmin } from './support/server.js';

const TEACHER = { email: 'mere@example.com', displayName: 'Mere Tāwhiri' };

test('acceptance check 1: a new teacher waits on Pending, with no Jobs tab', async ({
  openApp,
}) => {
  const page = await openApp();

  await signUpTeacher(page, TEACHER);

  await expect(getText(page, 'Thanks, Mere. We’ll email you')).toBeVisible();
  await expect(getText(page, 'In review')).toHaveCount(2);
  await expect(getTab(page, 'Jobs')).toBeHidden();
});

test('acceptance check 2: approval alerts the teacher and opens the Jobs tab', async ({
  openApp,
}) => {
  const teacherPage = await openApp();
  await signUpTeacher(teacherPage, TEACHER);
  const verifierPage = await openApp();
  await signInAsNewVerifier(verifierPage);
  await openReview(verifierPage, TEACHER);
  await passIdAndPoliceVet(verifierPage);

  await getButton(verifierPage, 'Approve').tap();

  await expect(getHeading(teacherPage, 'Jobs near you')).toBeVisible();
  await expectEmail(TEACHER, 'You’re verified');
  await getTab(teacherPage, 'Profile').tap();
  await expect(getText(teacherPage, /^Verified$/)).toBeVisible();
});

test('a new provider can post jobs once a verifier approves', async ({ openApp }) => {
  const admin = {
    email: 'sina@example.com',
    displayName: 'Sina Leota',
    organisationName: 'Tūī Street Kindergarten',
  };
  const adminPage = await openApp();
  await signUpProvider(adminPage, admin);
  const verifierPage = await openApp();
  await signInAsNewVerifier(verifierPage);

  await verifyPerson(verifierPage, admin);

  await expect(getText(adminPage, 'Tūī Street Kindergarten')).toBeVisible();
  await postJob(adminPage);
  await expect(getText(adminPage, /^Open$/)).toBeVisible();
});

test('an invited colleague joins the team, pending their own verification', async ({ openApp }) => {
  const colleague = {
    email: 'hemi@example.com',
    displayName: 'Hēmi O’Connor',
    organisationName: 'Tūī Street Kindergarten',
  };
  const adminPage = await openApp(
    await createAdmin({ organisation: { name: colleague.organisationName } }),
  );
  await getTab(adminPage, 'Team').tap();
  await getButton(adminPage, 'Invite a colleague').tap();
  await getTextbox(adminPage, 'Colleague’s email').fill(colleague.email);
  await getButton(adminPage, 'Send invitation').tap();
  await expectEmail(colleague, 'Join Tūī Street Kindergarten on Fantail');
  await getTab(adminPage, 'Jobs').tap();

  await signUpColleague(await openApp(), colleague);

  await getTab(adminPage, 'Team').tap();
  await expect(getText(adminPage, 'Hēmi O’Connor')).toBeVisible();
  await expect(getText(adminPage, 'Pending')).toBeVisible();
});

import { expect } from '@playwright/test';

import { getButton, getTab, getTextbox } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import { createAdmin, createTeacher } from '../support/server.js';
import { captureState } from './support/captureState.js';
import {
  EXPIRED_POLICE_VET_DATE,
  LONG_EMAIL,
  LONG_ORGANISATION_NAME,
  LONG_PERSON_NAME,
  updateProfile,
} from './support/data.js';
import {
  captureFailedSubmit,
  captureInvalidForm,
  captureLocalSheet,
  captureOffline,
  captureSheet,
  captureText,
  goBack,
  tapButton,
} from './support/states.js';

async function captureLinkedScreen(page, name, linkText) {
  await tapButton(page, linkText);
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureState(page, name);
  await goBack(page);
}

test('teacher’s profile', async ({ openApp }) => {
  const page = await openApp(
    await createTeacher({ displayName: 'Mere Paki', email: 'mere.paki@example.com' }),
  );
  await getTab(page, 'Profile').tap();
  await captureText(page, '7-account/profile-teacher', 'Your details');
  await captureOffline(page, '7-account/profile-teacher');
  await captureLinkedScreen(page, '7-account/edit-details', 'Your details');
  await captureLinkedScreen(page, '7-account/edit-teaching', 'Teaching');
  await captureLinkedScreen(page, '7-account/edit-area', 'Your area');
  await captureLinkedScreen(page, '7-account/about', 'About Fantail');
  await captureSheet(page, '7-account/delete-sheet-teacher', 'Delete account');

  await tapButton(page, 'Your details');
  await getTextbox(page, 'Phone').fill('021');
  await captureInvalidForm(page, '7-account/edit-details-invalid', getButton(page, 'Save'));
  await getTextbox(page, 'Phone').fill('021 123 4567');
  await captureOffline(page, '7-account/edit-details');
  await captureFailedSubmit(page, '7-account/edit-details-error', '/me', getButton(page, 'Save'));
  await captureLocalSheet(page, '7-account/edit-discard-sheet', 'Back');
});

test('admin’s profile, with long names', async ({ openApp }) => {
  const admin = await createAdmin({
    displayName: LONG_PERSON_NAME,
    email: LONG_EMAIL,
    policeVetDate: EXPIRED_POLICE_VET_DATE,
    organisation: { name: LONG_ORGANISATION_NAME },
  });
  await updateProfile(admin, { displayName: 'Hinewehi Whitaker' });
  const page = await openApp(admin);
  await getTab(page, 'Profile').tap();
  await captureText(page, '7-account/profile-admin', 'Changes awaiting approval');
  await captureLinkedScreen(page, '7-account/edit-document', /^Renew$/);
  await captureLinkedScreen(page, '7-account/edit-organisation', /^Organisation/);
  await captureLinkedScreen(page, '7-account/edit-address', 'Address and arrival');
  await captureSheet(page, '7-account/delete-sheet-last-admin', 'Delete account');
});

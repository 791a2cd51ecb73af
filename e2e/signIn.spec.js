import { expect } from '@playwright/test';

import { getButton, getHeading, getText, getTextbox, openNextStep } from './support/controls.js';
import { test } from './support/fixtures.js';
import { createAdmin, createTeacher, publishJob } from './support/server.js';
import { enterCode, requestCode, signIn, signOutWithDraft } from './support/signIn.js';
import { readStorage, waitUntilStored } from './support/storage.js';

test('the emailed code signs in after a wrong code is refused', async ({ openApp }) => {
  const teacher = await createTeacher();
  const page = await openApp();
  const code = await requestCode(page, teacher.email);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');

  await enterCode(page, code);

  await expect(getHeading(page, 'Jobs near you')).toBeVisible();
});

test('a second account on the same phone sees nothing of the first', async ({ openApp }) => {
  const firstAccountText = /Tūī Kindy|Pīpī room|Gate code|Finish your draft/;
  const firstAdmin = await createAdmin({ organisation: { name: 'Tūī Kindy' } });
  const secondAdmin = await createAdmin({ organisation: { name: 'Rimu School' } });
  await publishJob(firstAdmin, { ageGroup: 'Pīpī room' });
  const page = await openApp(firstAdmin);
  await getButton(page, 'New job').tap();
  await openNextStep(page, 'Who will they be teaching?');
  await getTextbox(page, 'Notes (optional)').fill('Gate code 4721');
  await waitUntilStored(page, 'Gate code');
  await waitUntilStored(page, 'Tūī Kindy');
  await page.reload();

  await signOutWithDraft(page);
  await signIn(page, secondAdmin);

  await expect(getText(page, 'No jobs yet')).toBeVisible();
  await expect(page.getByText(firstAccountText)).toHaveCount(0);
  await waitUntilStored(page, 'Rimu School');
  expect(await readStorage(page)).not.toMatch(firstAccountText);
});

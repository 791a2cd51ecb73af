import { expect } from '@playwright/test';

import { getButton, getControl, getText, getTextbox, openNextStep } from './support/controls.js';
import { test } from './support/fixtures.js';
import { chooseDates } from './support/jobScreens.js';
import { createAdmin } from './support/server.js';

test('acceptance check 3: a job is open after exactly three screens', async ({ openApp }) => {
  const page = await openApp(await createAdmin());

  await getButton(page, 'New job').tap();
  await expect(getControl(page, 'progressbar', 'Step 1 of 3: When')).toBeVisible();
  await getButton(page, 'Next').tap();
  await expect(getControl(page, 'progressbar', 'Step 2 of 3: Role')).toBeVisible();
  await getButton(page, 'Next').tap();
  await expect(getControl(page, 'progressbar', 'Step 3 of 3: Review')).toBeVisible();
  await getButton(page, 'Publish job').tap();

  await expect(getControl(page, 'heading', 'Manage job')).toBeVisible();
  await expect(getText(page, /^Open$/)).toBeVisible();
});

test('acceptance check 4: an end date before the start date shows an error and disables Next', async ({
  openApp,
}) => {
  const page = await openApp(await createAdmin());
  await getButton(page, 'New job').tap();

  await chooseDates(page, '2027-02-10', '2027-02-09');

  await expect(page.getByRole('alert')).toHaveText('The last day can’t be before the first day.');
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('a job draft survives a restart', async ({ openApp }) => {
  const page = await openApp(await createAdmin());
  await getButton(page, 'New job').tap();
  await getControl(page, 'radio', 'Tomorrow').tap();
  await openNextStep(page, 'Who will they be teaching?');
  await getTextbox(page, 'Notes (optional)').fill('Bring a sunhat for the māra.');

  await page.reload();

  await page.getByRole('button', { name: 'Finish your draft' }).tap();
  await expect(getControl(page, 'radio', 'Tomorrow')).toBeChecked();
  await openNextStep(page, 'Who will they be teaching?');
  await expect(getTextbox(page, 'Notes (optional)')).toHaveValue('Bring a sunhat for the māra.');
});

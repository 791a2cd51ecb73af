import { expect } from '@playwright/test';

import { getButton, getText } from './support/controls.js';
import { test } from './support/fixtures.js';
import { getJobCard } from './support/jobScreens.js';
import { createAdmin, createTeacher, publishJob } from './support/server.js';
import { waitUntilStored } from './support/storage.js';
import { API_URL } from './support/webExport.js';

const OFFLINE_BANNER_TEXT = /^Offline · saved at 6:1\d\u00A0am$/;

test('acceptance check 10: offline, cached jobs show under the banner and Apply is disabled', async ({
  openApp,
}) => {
  await publishJob(await createAdmin());
  const page = await openApp(await createTeacher());
  await expect(getJobCard(page)).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByRole('alert')).toHaveText(OFFLINE_BANNER_TEXT);
  await getJobCard(page).tap();
  await expect(getButton(page, 'Apply')).toBeDisabled();
  await expect(getText(page, 'You’re offline. Reconnect to apply.')).toBeVisible();
});

test('a cold start with the API unreachable opens the cached jobs', async ({ openApp }) => {
  const job = await publishJob(await createAdmin(), { notes: 'Bring a sunhat.' });
  const page = await openApp(await createTeacher());
  await waitUntilStored(page, job.id);
  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());

  await page.reload();

  await expect(page.getByRole('alert')).toHaveText(OFFLINE_BANNER_TEXT);
  await getJobCard(page).tap();
  await expect(getText(page, 'Bring a sunhat.')).toBeVisible();
});

import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { postJob } from '../support/jobScreens.js';
import { createAdmin, createTeacher } from '../support/server.js';
import { captureVariants, emulateSafeArea } from './support/captureState.js';
import { readItems } from './support/data.js';
import { disableToastTimeout } from './support/pageScripts.js';
import { failRequests, tapButton } from './support/states.js';

async function captureToast(page, name, text) {
  await expect(page.getByRole('status')).toContainText(text);
  await captureVariants(page, name);
}

test('toasts', async ({ openApp }) => {
  const admin = await createAdmin();
  await createTeacher({ displayName: 'Mere Paki' });
  await createTeacher({ displayName: 'Sione Fonua' });
  const page = await openApp(admin);
  // A toast reads the top inset when it is shown.
  await emulateSafeArea(page);
  await page.evaluate(disableToastTimeout);
  await postJob(page);
  await captureToast(page, '5-provider/toast-published', 'Job published');

  const [job] = await readItems(admin.api.get('/jobs'));
  await failRequests(page, `/jobs/${job.id}/invitations`);
  await tapButton(page, 'Invite all');
  await captureToast(page, '5-provider/toast-failure', 'Something went wrong');
  await page.unrouteAll();
  await tapButton(page, 'Invite all');
  await captureToast(page, '5-provider/toast-success', '2 invitations sent');
});

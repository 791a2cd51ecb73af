import { expect } from '@playwright/test';

import { getTab } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import { openProfileLink } from '../support/jobScreens.js';
import { bookTeacher, createAdmin, createTeacher, publishJob } from '../support/server.js';
import { captureText, getSheet, goBack, routeApi, tapButton } from './support/states.js';

const MEGABYTE = 1024 * 1024;

async function selectUploadSource(page, source) {
  await tapButton(page, 'Add a photo or file');
  await tapButton(getSheet(page), source);
  await expect(getSheet(page)).toHaveCount(0);
}

async function chooseFile(page, byteCount) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    selectUploadSource(page, 'Choose a file'),
  ]);
  const buffer = Buffer.alloc(byteCount);
  await fileChooser.setFiles({ name: 'vetting-result.pdf', mimeType: 'application/pdf', buffer });
}

async function throttleUploads(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Network.enable');
  await cdpSession.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: MEGABYTE / 10,
  });
}

test('location, camera and uploads', async ({ openApp }) => {
  const page = await openApp(await createTeacher());
  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions([]);
  await openProfileLink(page, 'Your area');
  await tapButton(page, 'Use my location');
  await captureText(page, '7-account/location-denied', 'we won’t use your location');
  await goBack(page);

  await tapButton(page, 'Upload a renewal');
  for (const [status, text] of [
    ['denied', 'We need your permission'],
    ['blocked', 'The camera is off'],
  ]) {
    await page.evaluate(
      (value) => (window.fantailFakes.filePicker.cameraPermission = value),
      status,
    );
    await selectUploadSource(page, 'Take a photo');
    await captureText(page, `7-account/camera-${status}`, text);
  }

  await chooseFile(page, 11 * MEGABYTE);
  await captureText(page, '7-account/upload-too-large', 'That file is over 10 MB');
  await routeApi(page, '/files', (route) => route.abort('connectionrefused'));
  await chooseFile(page, 4 * MEGABYTE);
  await captureText(page, '7-account/upload-error', 'We couldn’t reach Fantail');
  await page.unrouteAll();
  await throttleUploads(page);
  await tapButton(page, /^Retry$/);
  await captureText(page, '7-account/upload-in-progress', /Uploading… \d\d%/);
});

test('calendar', async ({ openApp }) => {
  const admin = await createAdmin();
  const teacher = await createTeacher();
  await bookTeacher(admin, await publishJob(admin), teacher);
  const page = await openApp(teacher);
  await getTab(page, 'My bookings').tap();
  for (const [result, text] of [
    ['denied', 'needs your permission'],
    ['blocked', 'Calendar access is off'],
    ['added', 'Added to your calendar'],
  ]) {
    await page.evaluate((value) => (window.fantailFakes.calendar.result = value), result);
    await tapButton(page, 'Add to calendar');
    await captureText(page, `3-teacher/calendar-${result}`, text);
  }
});

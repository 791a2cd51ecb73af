import { expect } from '@playwright/test';

import { getButton, getHeading } from '../../support/controls.js';
import { API_URL } from '../../support/webExport.js';
import { captureState, captureVariants, getSkeletons } from './captureState.js';

// The app words an error by its code. A 5xx status would be retried, and fail the test.
const ERROR_RESPONSE = { status: 400, json: { code: 'internal_error' } };

/** Taps the first button whose name contains `text`. */
export const tapButton = (scope, text) => scope.getByRole('button', { name: text }).first().tap();

export const tapRadio = (page, text) => page.getByRole('radio', { name: text }).tap();

export const goBack = (page) => getButton(page, 'Back').tap();

export const getSheet = (page) => page.getByRole('dialog');

export async function closeSheet(page) {
  await getButton(getSheet(page), /^Close/).tap();
  await expect(getSheet(page)).toHaveCount(0);
}

/** Opens `job` from any screen, as a press on its notification does. */
export async function openJob(page, job) {
  await page.evaluate((jobId) => window.fantailFakes.pushGateway.emitPress({ jobId }), job.id);
  await expect(getHeading(page, /^(Manage job|Job)$/)).toBeVisible();
}

export const routeApi = (page, pathname, handleRoute) =>
  page.route((url) => url.origin === API_URL && url.pathname === pathname, handleRoute);

export const failRequests = (page, pathname) =>
  routeApi(page, pathname, (route) => route.fulfill(ERROR_RESPONSE));

/** Captures the state that shows `text`. */
export async function captureText(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, name);
}

async function openSheet(page, buttonText) {
  await tapButton(page, buttonText);
  await expect(getSheet(page)).toHaveCount(1);
}

/** Opens a sheet with the button that contains `buttonText`, captures it and closes it. */
export async function captureLocalSheet(page, name, buttonText) {
  await openSheet(page, buttonText);
  await captureState(page, name);
  await closeSheet(page);
}

/** As `captureLocalSheet`, and again offline. */
export async function captureSheet(page, name, buttonText) {
  await openSheet(page, buttonText);
  await captureState(page, name);
  await captureOffline(page, name);
  await closeSheet(page);
}

/** As `captureSheet`, and again after submitting its empty form. */
export async function captureFormSheet(page, name, buttonText, submitLabel) {
  await openSheet(page, buttonText);
  await captureState(page, name);
  await captureOffline(page, name);
  await captureInvalidForm(page, `${name}-invalid`, getButton(getSheet(page), submitLabel));
  await closeSheet(page);
}

export async function captureInvalidForm(page, name, submitButton) {
  await submitButton.tap();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureState(page, name);
}

/** Captures the error that `submitButton` gives when its request to `pathname` fails. */
export async function captureFailedSubmit(page, name, pathname, submitButton) {
  await failRequests(page, pathname);
  await captureInvalidForm(page, name, submitButton);
  await page.unrouteAll();
}

async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await expect(getButton(page, 'Retry connection')).toBeVisible({ visible: isOffline });
}

export async function captureOffline(page, name) {
  await setOffline(page, true);
  await captureState(page, `${name}-offline`);
  await setOffline(page, false);
}

/** Captures a screen that is first opened while offline, and so has no saved data. */
export async function captureUnsaved(page, name, openScreen) {
  await setOffline(page, true);
  await openScreen();
  await captureText(page, `${name}-offline-unsaved`, 'This isn’t saved on your phone yet');
  await setOffline(page, false);
}

/**
 * Captures the loading and error states of the screen that reads `pathname`, and leaves it loaded.
 * The response must not be cached before `openScreen` runs.
 */
export async function captureQueryStates(page, name, pathname, openScreen) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await routeApi(page, pathname, (route) => released.then(() => route.fulfill(ERROR_RESPONSE)));
  await openScreen();
  await expect(getSkeletons(page).first()).toBeVisible();
  await captureVariants(page, `${name}-loading`);

  releaseRequests();
  const errorHeading = getHeading(page, 'We couldn’t load this');
  await expect(errorHeading).toBeVisible();
  await captureState(page, `${name}-error`);

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(errorHeading.or(getSkeletons(page))).toHaveCount(0);
}

/** Restarts the app with its session and no other stored data. */
export async function restartWithoutCache(page) {
  await page.addInitScript(() => {
    const sessionKeys = ['fantail.sessionToken', 'userId'];
    for (const key of Object.keys(localStorage)) {
      if (!sessionKeys.includes(key)) localStorage.removeItem(key);
    }
  });
  await page.reload();
}

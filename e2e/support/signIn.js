import { expect } from '@playwright/test';

import { getButton, getHeading, getTab, getTextbox } from './controls.js';
import { server } from './server.js';

/** Starts on Welcome. Resolves to the code in the email. */
export async function requestCode(page, email) {
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').tap();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  return server.mailCatcher.findSignInCode(email);
}

export const enterCode = (page, code) => page.getByLabel('Six-digit code').fill(code);

export async function signIn(page, { email }) {
  await enterCode(page, await requestCode(page, email));
}

export async function signOutWithDraft(page) {
  await getTab(page, 'Profile').tap();
  await getButton(page, 'Sign out').tap();
  await getButton(page, 'Sign out and discard').tap();
  await expect(getHeading(page, 'Sign in or join')).toBeVisible();
}

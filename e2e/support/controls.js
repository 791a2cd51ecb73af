import { expect } from '@playwright/test';

// A string `name` matches exactly, so that "Invite" never finds "Invite all".

export const getControl = (scope, role, name) => scope.getByRole(role, { name, exact: true });

export const getButton = (scope, name) => getControl(scope, 'button', name);

export const getHeading = (scope, name) => getControl(scope, 'heading', name);

export const getTextbox = (scope, name) => getControl(scope, 'textbox', name);

/** A tab's name can end with its unread count. */
export const getTab = (page, name) => page.getByRole('tab', { name });

/** Screens under the current one stay mounted, so their text is excluded. */
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

export async function pickDate(page, label, date) {
  await page.getByRole('button', { name: label }).tap();
  const picker = page.getByRole('dialog');
  await picker.getByLabel(label).fill(date);
  await getButton(picker, 'Done').tap();
}

export async function openNextStep(page, heading) {
  await getButton(page, 'Next').tap();
  await expect(getHeading(page, heading)).toBeVisible();
}

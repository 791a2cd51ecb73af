import { expect } from '@playwright/test';

import { getButton, getControl, getHeading, getTab, openNextStep, pickDate } from './controls.js';

const TIME_RANGE = /[ap]m – \d/;

/** `text` is any part of the card. Without it, the list must hold one job. */
export const getJobCard = (page, text = TIME_RANGE) => page.getByRole('button', { name: text });

/** The Invite button of each candidate who can be invited, in rank order. */
export const getInviteButtons = (page) => getButton(page, /^Invite (?!all$)/);

/** Opens a teacher's Alerts tab, and waits for an unread alert with `title`. */
export async function expectAlert(page, title) {
  await getTab(page, 'Alerts').tap();
  await expect(page.getByRole('button', { name: `Unread. ${title}.` })).toBeVisible();
}

/** `name` is Shortlist, Applicants or Questions. */
export const selectJobSection = (page, name) => page.getByRole('radio', { name }).tap();

/** Starts on the first screen of New job. */
export async function chooseDates(page, startDate, endDate) {
  await getControl(page, 'radio', 'Choose dates').tap();
  await pickDate(page, 'First day', startDate);
  await pickDate(page, 'Last day', endDate);
}

/** Goes from the provider's Jobs tab to the new job's shortlist. Omitted values keep their defaults. */
export async function postJob(
  page,
  { startDate, endDate = startDate, qualifiedRequired, autoConfirm } = {},
) {
  await getButton(page, 'New job').tap();
  if (startDate) await chooseDates(page, startDate, endDate);
  await openNextStep(page, 'Who will they be teaching?');
  if (qualifiedRequired) await getControl(page, 'switch', 'Must be qualified').tap();
  await openNextStep(page, 'Ready to publish?');
  if (autoConfirm) await getControl(page, 'switch', 'Book the first to accept').tap();
  await getButton(page, 'Publish job').tap();
  await expect(getHeading(page, 'Manage job')).toBeVisible();
}

export async function openProfileLink(page, title) {
  await getTab(page, 'Profile').tap();
  await page.getByRole('button', { name: title }).tap();
}

import { getButton, getTab, getTextbox, openNextStep, pickDate } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import { chooseDates } from '../support/jobScreens.js';
import { createAdmin, createTeacher, publishJob } from '../support/server.js';
import { captureState } from './support/captureState.js';
import { seedDemo } from './support/data.js';
import {
  captureInvalidForm,
  captureLocalSheet,
  captureOffline,
  captureText,
  goBack,
  routeApi,
  tapButton,
  tapRadio,
} from './support/states.js';

test('posting a job', async ({ openApp }) => {
  const page = await openApp(await seedDemo('Hana Walker'));
  await tapButton(page, 'New job');
  await captureText(page, '4-posting/1-when', 'When do you need');
  await chooseDates(page, '2027-02-04', '2027-02-03');
  await captureText(page, '4-posting/1-when-invalid', 'can’t be before');
  await pickDate(page, 'Last day', '2027-03-12');
  await captureText(page, '4-posting/1-when-several-weeks', 'Each week');
  await pickDate(page, 'Last day', '2027-02-09');
  await captureText(page, '4-posting/1-when-several-days', 'Waitangi Day');

  await openNextStep(page, 'Who will they be teaching?');
  await getTextbox(page, 'Notes (optional)').fill('Park on the street and come to the side gate.');
  await captureState(page, '4-posting/2-role');
  await tapRadio(page, 'Other');
  await getTextbox(page, 'Hourly rate (optional)').fill('lots');
  await captureInvalidForm(page, '4-posting/2-role-invalid', getButton(page, 'Next'));
  await tapRadio(page, 'Under 2s');
  await getTextbox(page, 'Hourly rate (optional)').fill('36');

  await openNextStep(page, 'Ready to publish?');
  await captureText(page, '4-posting/3-review', 'match this job');
  await captureOffline(page, '4-posting/3-review');
  await captureLocalSheet(page, '4-posting/discard-sheet', 'Discard draft');
  await tapButton(page, 'Edit dates and hours');
  await goBack(page);
  await captureText(page, '4-posting/jobs-with-draft', 'Finish your draft');
  await getTab(page, 'Profile').tap();
  await captureLocalSheet(page, '7-account/sign-out-sheet', 'Sign out');
  await getTab(page, 'Jobs').tap();

  await tapButton(page, 'invited');
  await tapButton(page, 'Job options');
  await tapButton(page, /^Post again/);
  await captureText(page, '4-posting/replace-draft-sheet', 'Replace your draft?');
});

test('posting without matches or a response', async ({ openApp }) => {
  const admin = await createAdmin();
  await createTeacher({ qualified: false });
  const page = await openApp(admin);
  await tapButton(page, 'New job');
  await openNextStep(page, 'Who will they be teaching?');
  await page.getByRole('switch', { name: 'Must be qualified' }).tap();
  await openNextStep(page, 'Ready to publish?');
  await captureText(page, '4-posting/3-review-no-matches', 'No relievers match yet');

  await routeApi(page, '/jobs', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await publishJob(admin, route.request().postDataJSON());
    return route.abort('connectionrefused');
  });
  await captureInvalidForm(page, '4-posting/3-review-error', getButton(page, 'Publish job'));
  await page.unrouteAll();
  await tapButton(page, 'Include them');
  await tapButton(page, 'Publish job');
  await captureText(page, '4-posting/already-published-sheet', 'An earlier version was published');
  await captureOffline(page, '4-posting/already-published-sheet');
});

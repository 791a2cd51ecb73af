import { expect } from '@playwright/test';

import { getButton, getText, getTextbox } from './support/controls.js';
import { test } from './support/fixtures.js';
import { expectAlert, getJobCard, selectJobSection } from './support/jobScreens.js';
import { expectEmail } from './support/mail.js';
import { createAdmin, createTeacher, publishJob, readBody } from './support/server.js';

// FlashList recycles and positions its rows, so document order is not the order on screen.
const listTextsFromTop = (elements) =>
  elements
    .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
    .map(({ textContent }) => textContent);

const expectVerticalOrder = (locator, expectedTexts) =>
  expect.poll(() => locator.evaluateAll(listTextsFromTop)).toEqual(expectedTexts);

test('acceptance check 9: an answer notifies the asker, and shows first once pinned', async ({
  openApp,
}) => {
  const admin = await createAdmin();
  const teacher = await createTeacher();
  const otherTeacher = await createTeacher();
  const job = await publishJob(admin);
  const teacherPage = await openApp(teacher);
  const questions = getText(teacherPage, /Where can I park\?|Is lunch provided\?/);
  await getJobCard(teacherPage).tap();
  await getButton(teacherPage, 'Ask a question').tap();
  await getTextbox(teacherPage, 'Your question').fill('Where can I park?');
  await getButton(teacherPage, 'Send question').tap();
  const adminPage = await openApp(admin);
  await getJobCard(adminPage).tap();
  await selectJobSection(adminPage, 'Questions');

  await getButton(adminPage, 'Answer').tap();
  await getTextbox(adminPage, 'Your answer').fill('Behind the hall.');
  await getButton(adminPage, 'Send answer').tap();
  await readBody(
    otherTeacher.api.post(`/jobs/${job.id}/questions`).send({ text: 'Is lunch provided?' }),
  );
  await expectVerticalOrder(questions, ['Is lunch provided?', 'Where can I park?']);
  await getButton(adminPage, 'Pin').tap();

  await expectVerticalOrder(questions, ['Where can I park?', 'Is lunch provided?']);
  await expect(getText(teacherPage, 'Behind the hall.')).toBeVisible();
  await expectEmail(teacher, 'Your question was answered');
  await getButton(teacherPage, 'Back').tap();
  await expectAlert(teacherPage, 'Your question was answered');
});

import { expect } from '@playwright/test';

import { getButton, getHeading, getText } from './support/controls.js';
import { test } from './support/fixtures.js';
import { getJobCard, postJob } from './support/jobScreens.js';
import { expectEmail } from './support/mail.js';
import { createAdmin, createTeacher } from './support/server.js';

/** Resolves to the number of taps that `page` receives during `action`. */
async function countTaps(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('touchend', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}

/** Holds each page's request to `urlPattern` until every page has sent one. */
async function synchroniseRequests(pages, urlPattern) {
  const heldRoutes = [];
  const holdRoute = async (route) => {
    heldRoutes.push(route);
    if (heldRoutes.length === pages.length) {
      await Promise.all(heldRoutes.map((heldRoute) => heldRoute.continue()));
    }
  };
  await Promise.all(pages.map((page) => page.route(urlPattern, holdRoute)));
}

test('five taps from Jobs send the invitations for this morning', async ({ openApp }) => {
  const teachers = [await createTeacher(), await createTeacher()];
  const page = await openApp(await createAdmin({ organisation: { name: 'Tūī Kindy' } }));

  const tapCount = await countTaps(page, async () => {
    await postJob(page);
    await getButton(page, 'Invite all').tap();
  });

  expect(tapCount).toBe(5);
  for (const teacher of teachers) {
    await expectEmail(teacher, 'You’re invited: Tūī Kindy, Thu 4 Feb, 8:00 am – 4:00 pm');
  }
});

test('of two simultaneous acceptances with autoConfirm, one is booked and the other is told', async ({
  openApp,
}) => {
  const teachers = [
    await createTeacher({ displayName: 'Aroha' }),
    await createTeacher({ displayName: 'Ben' }),
  ];
  const adminPage = await openApp(await createAdmin());
  await postJob(adminPage, { autoConfirm: true });
  await getButton(adminPage, 'Invite all').tap();
  const teacherPages = await Promise.all(teachers.map((teacher) => openApp(teacher)));
  await Promise.all(teacherPages.map((page) => getJobCard(page, 'Invited').tap()));
  await synchroniseRequests(teacherPages, '**/accept');

  await Promise.all(teacherPages.map((page) => getButton(page, 'Accept').tap()));

  const bookedTitle = await getHeading(adminPage, /^(Aroha|Ben) is booked$/).textContent();
  const [bookedPage, otherPage] = bookedTitle.startsWith('Aroha')
    ? teacherPages
    : teacherPages.toReversed();
  await expect(getText(bookedPage, 'You’re booked')).toBeVisible();
  await expect(getText(otherPage, 'Someone else got this one')).toBeVisible();
});

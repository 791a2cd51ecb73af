import { expect } from '@playwright/test';

import { getButton, getControl, getTab, getText } from './support/controls.js';
import { test } from './support/fixtures.js';
import { getJobCard } from './support/jobScreens.js';
import { bookTeacher, createAdmin, createTeacher, publishJob } from './support/server.js';

const DEFAULT_DATE_CASES = [
  { label: '6:15 am', time: '06:15', expectedOption: 'Today', expectedDate: 'Thursday 4 February' },
  {
    label: '11:30 pm',
    time: '23:30',
    expectedOption: 'Tomorrow',
    expectedDate: 'Friday 5 February',
  },
];

for (const { label, time, expectedOption, expectedDate } of DEFAULT_DATE_CASES) {
  test(`at ${label} on Thursday in Auckland, a new job is for ${expectedDate}`, async ({
    openApp,
    setTime,
  }) => {
    await setTime(`2027-02-04T${time}:00+13:00`);
    const page = await openApp(await createAdmin());

    await getButton(page, 'New job').tap();

    await expect(getControl(page, 'radio', expectedOption)).toBeChecked();
    await expect(getText(page, expectedDate)).toBeVisible();
  });
}

test('a job that is tomorrow at 11:30 pm becomes today at midnight in Auckland', async ({
  openApp,
  setTime,
}) => {
  await setTime('2027-02-04T23:30:00+13:00');
  await publishJob(await createAdmin(), { startDate: '2027-02-05' });
  const page = await openApp(await createTeacher());
  await getJobCard(page).tap();
  await expect(getText(page, 'Tomorrow, Fri 5 Feb')).toBeVisible();

  await page.clock.fastForward('30:00');

  await expect(getText(page, 'Today, Fri 5 Feb')).toBeVisible();
});

// From 8:00 pm to 7:30 am is 11 h 30 min on any other night.
const DAYLIGHT_SAVING_CASES = [
  { change: 'ends', now: '2027-04-03T20:00:00+13:00', startDate: '2027-04-04', expectedHours: 12 },
  {
    change: 'starts',
    now: '2027-09-25T20:00:00+12:00',
    startDate: '2027-09-26',
    expectedHours: 10,
  },
];

for (const { change, now, startDate, expectedHours } of DAYLIGHT_SAVING_CASES) {
  test(`a booking keeps its wall-clock hours on the day that daylight saving ${change}`, async ({
    openApp,
    setTime,
  }) => {
    await setTime(now);
    const admin = await createAdmin();
    const teacher = await createTeacher();
    await bookTeacher(
      admin,
      await publishJob(admin, { startDate, dailyStart: '07:30', dailyEnd: '15:30' }),
      teacher,
    );
    const page = await openApp(teacher);

    await getTab(page, 'My bookings').tap();

    await expect(getJobCard(page)).toContainText('Tomorrow, 7:30 am – 3:30 pm');
    await expect(getJobCard(page)).toContainText(`starts in ${expectedHours} h`);
  });
}

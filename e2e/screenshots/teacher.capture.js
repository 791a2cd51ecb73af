import { getButton, getTab } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import {
  applyForJob,
  bookTeacher,
  createAdmin,
  createTeacher,
  inviteTeacher,
  publishJob,
} from '../support/server.js';
import { captureState } from './support/captureState.js';
import {
  cancelJob,
  LONG_ORGANISATION_NAME,
  LONG_PERSON_NAME,
  runAction,
  seedDemo,
} from './support/data.js';
import {
  captureFormSheet,
  captureOffline,
  captureQueryStates,
  captureSheet,
  captureText,
  captureUnsaved,
  goBack,
  openJob,
  restartWithoutCache,
  tapButton,
  tapRadio,
} from './support/states.js';

test('teacher with work', async ({ openApp }) => {
  const page = await openApp(await seedDemo('Mere Paki'));
  await captureText(page, '3-teacher/jobs', 'Available today');
  await captureOffline(page, '3-teacher/jobs');
  await tapButton(page, 'Invited');
  await captureText(page, '3-teacher/job-invited', 'Is there parking?');
  await captureOffline(page, '3-teacher/job-invited');
  await captureSheet(page, '3-teacher/job-decline-sheet', 'Decline');
  await captureFormSheet(page, '3-teacher/job-ask-sheet', 'Ask a question', 'Send question');
  await goBack(page);

  await captureQueryStates(page, '3-teacher/alerts', '/notifications', () =>
    getTab(page, 'Alerts').tap(),
  );
  await captureState(page, '3-teacher/alerts');
  await captureOffline(page, '3-teacher/alerts');

  await captureQueryStates(page, '3-teacher/bookings', '/bookings', () =>
    getTab(page, 'My bookings').tap(),
  );
  await captureState(page, '3-teacher/bookings');
  await captureOffline(page, '3-teacher/bookings');
  await captureUnsaved(page, '3-teacher/bookings-past', () => tapRadio(page, 'Past'));
  await captureText(page, '3-teacher/bookings-past', 'Completed');

  await captureQueryStates(page, '3-teacher/hours', '/hours', () =>
    tapButton(page, 'Booked hours'),
  );
  await captureState(page, '3-teacher/hours');
  await captureOffline(page, '3-teacher/hours');
  await goBack(page);

  await getButton(page, 'Availability').tap();
  await tapButton(page, 'Wednesday 17 February');
  await captureText(page, '3-teacher/availability', 'Away for the day');
  await captureOffline(page, '3-teacher/availability');
  await captureSheet(page, '3-teacher/availability-away-sheet', 'Going away?');
});

test('teacher without work', async ({ openApp }) => {
  const page = await openApp(await createTeacher({ displayName: 'Mere Paki' }));
  await captureQueryStates(page, '3-teacher/jobs', '/jobs', () => restartWithoutCache(page));
  await captureState(page, '3-teacher/jobs-empty');
  await getTab(page, 'Alerts').tap();
  await captureText(page, '3-teacher/alerts-empty', 'No alerts yet');
  await getTab(page, 'My bookings').tap();
  await captureText(page, '3-teacher/bookings-empty', 'Nothing booked');
  await tapRadio(page, 'Past');
  await captureText(page, '3-teacher/bookings-past-empty', 'No past bookings');
  await tapButton(page, 'Booked hours');
  await captureText(page, '3-teacher/hours-empty', 'No booked hours');

  await captureQueryStates(page, '3-teacher/availability', '/me/availability', async () => {
    await restartWithoutCache(page);
    await getTab(page, 'My bookings').tap();
    await getButton(page, 'Availability').tap();
  });
});

test('teacher’s job in each status, with long names', async ({ openApp, setTime }) => {
  const admin = await createAdmin({
    displayName: LONG_PERSON_NAME,
    organisation: { name: LONG_ORGANISATION_NAME, arrivalInstructions: 'Sign in at the office.' },
  });
  const teacher = await createTeacher({ displayName: LONG_PERSON_NAME });
  const jobs = {
    booked: await publishJob(admin, { hourlyRateCents: 3650 }),
    clashing: await publishJob(admin),
    open: await publishJob(admin, { startDate: '2027-02-15', endDate: '2027-02-26' }),
    'invited-auto-confirm': await publishJob(admin, { startDate: '2027-02-05', autoConfirm: true }),
    applied: await publishJob(admin, { startDate: '2027-02-09' }),
    released: await publishJob(admin, { startDate: '2027-02-10' }),
    lost: await publishJob(admin, { startDate: '2027-02-11' }),
  };
  const cancelledJob = await publishJob(admin, { startDate: '2027-02-12' });
  await bookTeacher(admin, jobs.booked, teacher);
  await inviteTeacher(admin, jobs['invited-auto-confirm'], teacher);
  for (const job of [jobs.applied, jobs.lost, cancelledJob]) await applyForJob(teacher, job);
  await bookTeacher(admin, jobs.lost, await createTeacher());
  await runAction(admin, await bookTeacher(admin, jobs.released, teacher), 'release', {
    reason: 'Our own teacher is back.',
  });
  await cancelJob(admin, cancelledJob);

  const page = await openApp(teacher);
  await tapButton(page, 'Dismiss notification tip');
  await captureText(page, '3-teacher/jobs-long-names', 'Available today');
  await captureQueryStates(page, '3-teacher/job', `/jobs/${cancelledJob.id}`, () =>
    openJob(page, cancelledJob),
  );
  await captureState(page, '3-teacher/job-cancelled');
  for (const [status, job] of Object.entries(jobs)) {
    await goBack(page);
    await openJob(page, job);
    await captureState(page, `3-teacher/job-${status}`);
  }
  await openJob(page, jobs.open);
  await captureOffline(page, '3-teacher/job-open');
  await openJob(page, jobs.applied);
  await captureSheet(page, '3-teacher/job-withdraw-application-sheet', 'Withdraw application');
  await openJob(page, jobs.booked);
  await captureOffline(page, '3-teacher/job-booked');
  await captureFormSheet(
    page,
    '3-teacher/job-withdraw-booking-sheet',
    'Withdraw from booking',
    'Withdraw',
  );
  await openJob(page, { id: crypto.randomUUID() });
  await captureText(page, '3-teacher/job-unavailable', 'This job isn’t available');

  await tapButton(page, 'See other jobs');
  await getTab(page, 'My bookings').tap();
  await captureText(page, '3-teacher/bookings-long-names', 'Directions');
  await setTime('2027-02-04T17:00:00+13:00');
  await restartWithoutCache(page);
  await getTab(page, 'Alerts').tap();
  await captureText(page, '3-teacher/alerts-long-names', 'You’re booked');
  await openJob(page, jobs.booked);
  await captureText(page, '3-teacher/job-worked', 'You worked this job');
});

import { getButton, getTab } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import { openProfileLink, selectJobSection } from '../support/jobScreens.js';
import {
  applyForJob,
  bookTeacher,
  createAdmin,
  createTeacher,
  inviteTeacher,
  publishJob,
} from '../support/server.js';
import { waitForQueuedTasks } from '../support/tasks.js';
import { captureState } from './support/captureState.js';
import {
  askQuestion,
  createColleague,
  EXPIRED_POLICE_VET_DATE,
  inviteColleague,
  LONG_EMAIL,
  LONG_ORGANISATION_NAME,
  LONG_PERSON_NAME,
  readItems,
  runAction,
  seedDemo,
  setPreference,
} from './support/data.js';
import {
  captureFailedSubmit,
  captureFormSheet,
  captureOffline,
  captureQueryStates,
  captureSheet,
  captureText,
  closeSheet,
  getSheet,
  goBack,
  openJob,
  restartWithoutCache,
  routeApi,
  tapButton,
  tapRadio,
} from './support/states.js';

async function captureJobOption(page, name, option, sheetText) {
  await tapButton(page, 'Job options');
  await tapButton(getSheet(page), option);
  await captureText(page, name, sheetText);
}

test('provider’s open job', async ({ openApp }) => {
  const admin = await seedDemo('Hana Walker');
  const jobs = await readItems(admin.api.get('/jobs'));
  const jobPath = `/jobs/${jobs.find((job) => job.qualifiedRequired).id}`;
  const page = await openApp(admin);
  await tapButton(page, 'Dismiss notification tip');
  await captureState(page, '5-provider/jobs');
  await captureOffline(page, '5-provider/jobs');
  await tapButton(page, /^Alerts/);
  await captureText(page, '5-provider/alerts', 'Mark all read');
  await captureOffline(page, '5-provider/alerts');
  await goBack(page);

  await captureQueryStates(page, '5-provider/shortlist', `${jobPath}/shortlist`, async () => {
    await tapButton(page, 'invited');
    await selectJobSection(page, 'Shortlist');
  });
  await captureState(page, '5-provider/shortlist');
  await captureOffline(page, '5-provider/shortlist');
  await tapButton(page, /^Mere Paki/);
  await captureText(page, '5-provider/shortlist-teacher-sheet', 'Match score');
  await captureOffline(page, '5-provider/shortlist-teacher-sheet');
  await tapButton(getSheet(page), 'Block');
  await captureText(page, '5-provider/shortlist-block-sheet', 'Block reliever');
  await captureOffline(page, '5-provider/shortlist-block-sheet');
  await closeSheet(page);

  await selectJobSection(page, 'Questions');
  await captureText(page, '5-provider/questions', 'Is lunch provided?');
  await captureOffline(page, '5-provider/questions');
  await captureFormSheet(page, '5-provider/questions-answer-sheet', /^Answer$/, 'Send answer');
  await captureSheet(page, '5-provider/questions-hide-sheet', /^Hide$/);

  await captureQueryStates(page, '5-provider/applicants', `${jobPath}/applications`, () =>
    selectJobSection(page, 'Applicants'),
  );
  await captureSheet(page, '5-provider/job-options-sheet', 'Job options');
  await captureJobOption(page, '5-provider/job-notes-sheet', 'Edit notes', 'Save notes');
  await captureOffline(page, '5-provider/job-notes-sheet');
  await closeSheet(page);
  await captureJobOption(page, '5-provider/job-cancel-sheet', 'Cancel job', 'Cancel this job?');
  await captureOffline(page, '5-provider/job-cancel-sheet');
  await captureFailedSubmit(
    page,
    '5-provider/job-cancel-sheet-error',
    `${jobPath}/cancel`,
    getButton(page, 'Cancel job'),
  );
});

test('provider’s closed jobs', async ({ openApp, setTime }) => {
  const admin = await seedDemo('Hana Walker');
  const jobs = await readItems(admin.api.get('/jobs'));
  const findJob = (state, bookingCount) =>
    jobs.find((job) => job.state === state && job.adminView.bookings.length === bookingCount);
  const filledJob = findJob('filled', 1);
  const page = await openApp(admin);
  await openProfileLink(page, 'Booked hours');
  await tapRadio(page, 'Custom');
  await captureText(page, '5-provider/hours', 'Share CSV');
  await captureOffline(page, '5-provider/hours');

  await openJob(page, filledJob);
  await captureText(page, '5-provider/job-filled', 'is booked');
  await captureOffline(page, '5-provider/job-filled');
  await captureJobOption(page, '5-provider/job-release-sheet', 'Release', 'Release and reopen');
  await captureOffline(page, '5-provider/job-release-sheet');
  await closeSheet(page);
  const recordPath = `/applications/${filledJob.adminView.bookings[0].id}/check-record`;
  await captureQueryStates(page, '5-provider/check-record', recordPath, () =>
    tapButton(page, 'Check record'),
  );
  await captureState(page, '5-provider/check-record');
  await captureOffline(page, '5-provider/check-record');

  await openJob(page, findJob('completed', 1));
  await captureText(page, '5-provider/job-completed', 'This job is complete');
  await captureSheet(page, '5-provider/job-completed-teacher-sheet', /^(Mere Paki|Sione Fonua)/);
  await tapButton(page, 'Questions');
  await captureText(page, '5-provider/job-completed-questions', 'Nobody asked');
  await captureOffline(page, '5-provider/job-completed-questions');
  await openJob(page, findJob('completed', 0));
  await captureText(page, '5-provider/job-not-filled', 'wasn’t filled');
  await openJob(page, findJob('cancelled', 0));
  await captureText(page, '5-provider/job-cancelled', 'was cancelled');

  await setTime('2027-02-05T10:00:00+13:00');
  await openJob(page, filledJob);
  await captureJobOption(
    page,
    '5-provider/job-release-sheet-in-shift',
    'Release',
    'What happened?',
  );
});

test('provider without jobs', async ({ openApp }) => {
  const admin = await createAdmin();
  const page = await openApp(admin);
  await captureQueryStates(page, '5-provider/jobs', '/jobs', () => restartWithoutCache(page));
  await captureState(page, '5-provider/jobs-empty');
  await tapButton(page, 'Alerts');
  await captureText(page, '5-provider/alerts-empty', 'No alerts yet');
  await goBack(page);
  await captureQueryStates(page, '5-provider/team', '/team/members', () =>
    getTab(page, 'Team').tap(),
  );
  await captureState(page, '5-provider/team-empty');
  await captureQueryStates(page, '5-provider/favourites', '/teachers', () =>
    openProfileLink(page, 'Favourites and blocked'),
  );
  await captureState(page, '5-provider/favourites-empty');
  await tapRadio(page, 'Blocked');
  await captureText(page, '5-provider/blocked-empty', 'Nobody is blocked');

  // A job that is in the list opens from that data, without loading.
  await routeApi(page, '/jobs', (route) => route.abort('connectionrefused'));
  const job = await publishJob(admin);
  await captureQueryStates(page, '5-provider/job', `/jobs/${job.id}`, () => openJob(page, job));
  await captureText(page, '5-provider/shortlist-empty', 'No matches yet');
  await selectJobSection(page, 'Applicants');
  await captureText(page, '5-provider/applicants-empty', 'No applicants yet');
  await captureQueryStates(page, '5-provider/questions', `/jobs/${job.id}/questions`, () =>
    selectJobSection(page, 'Questions'),
  );
  await captureText(page, '5-provider/questions-empty', 'No questions yet');
});

test('provider with long names', async ({ openApp, setTime }) => {
  const admin = await createAdmin({
    displayName: 'Hana Walker',
    organisation: { name: LONG_ORGANISATION_NAME },
  });
  const teacher = await createTeacher({
    displayName: LONG_PERSON_NAME,
    policeVetDate: EXPIRED_POLICE_VET_DATE,
  });
  const otherTeacher = await createTeacher({ displayName: 'Sione Fonua' });
  const endedJob = await publishJob(admin);
  const job = await publishJob(admin, { startDate: '2027-02-05', endDate: '2027-02-12' });
  await bookTeacher(admin, endedJob, teacher);
  await runAction(otherTeacher, await bookTeacher(admin, job, otherTeacher), 'withdraw', {
    reason: 'I’m unwell',
  });
  await inviteTeacher(admin, job, await createTeacher({ displayName: 'Anna Liu' }));
  await applyForJob(teacher, job);
  await askQuestion(teacher, job);
  await setPreference(admin, teacher, 'favourite');
  await createColleague(admin, { displayName: LONG_PERSON_NAME, email: LONG_EMAIL });
  await inviteColleague(admin, 'jo.bennett@example.com');
  await waitForQueuedTasks();
  await setTime('2027-02-04T16:00:00+13:00');

  const page = await openApp(admin);
  await captureText(page, '5-provider/jobs-long-names', 'has applied');
  await openJob(page, job);
  await captureText(page, '5-provider/applicants', 'They withdrew');
  await captureOffline(page, '5-provider/applicants');
  await captureSheet(page, '5-provider/applicants-police-vet-sheet', /^Confirm /);
  await goBack(page);
  await openJob(page, endedJob);
  await captureText(page, '5-provider/job-ended', 'The last shift has ended');
  await captureOffline(page, '5-provider/job-ended');
  await goBack(page);

  await getTab(page, 'Team').tap();
  await captureText(page, '5-provider/team', 'jo.bennett');
  await captureOffline(page, '5-provider/team');
  await captureFormSheet(
    page,
    '5-provider/team-invite-sheet',
    'Invite a colleague',
    'Send invitation',
  );
  await captureSheet(page, '5-provider/team-invitation-sheet', 'jo.bennett');
  await captureSheet(page, '5-provider/team-remove-sheet', 'Remove');
  await openProfileLink(page, 'Favourites and blocked');
  await captureText(page, '5-provider/favourites', 'Only your team');
  await captureOffline(page, '5-provider/favourites');
});

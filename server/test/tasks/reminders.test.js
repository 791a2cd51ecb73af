import { describe, expect, it } from 'vitest';

import { Queue } from '../../src/tasks/queues.js';
import { runAction } from '../support/applications.js';
import { createBookedJob, createMatchedJob, listEmailTitles } from '../support/deliveries.js';
import { listNotifications } from '../support/notifications.js';
import { attachDocument } from '../support/onboarding.js';
import { createAdmin, createColleague, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks, runScheduledTask } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

/** `localTime` is `YYYY-MM-DDTHH:mm` in New Zealand daylight time. */
function runTaskAt(queue, localTime) {
  server.clock.setTime(`${localTime}:00+13:00`);
  return runScheduledTask(queue);
}

const sendJobRemindersAt = (localTime) => runTaskAt(Queue.SEND_JOB_REMINDERS, localTime);
const sendPoliceVetRemindersOn = (date) =>
  runTaskAt(Queue.SEND_POLICE_VET_REMINDERS, `${date}T10:00`);

async function listReminderTitles(user) {
  const notifications = await listNotifications(user);
  return notifications.filter(({ kind }) => kind === 'reminder').map(({ title }) => title);
}

describe('the reminder of an open job that starts at 7:30 am', () => {
  const TITLE = 'Your job still needs a reliever';

  it.each([
    ['is not due at 6:29 am', '2027-02-04T06:29', []],
    ['is due at 6:30 am', '2027-02-04T06:30', [TITLE]],
    ['catches up after downtime', '2027-02-04T09:00', [TITLE]],
    ['lapses when the shift ends', '2027-02-04T15:30', []],
  ])('%s', async (_behaviour, localTime, expectedTitles) => {
    const { admin } = await createMatchedJob();

    await sendJobRemindersAt(localTime);

    expect(await listReminderTitles(admin)).toEqual(expectedTitles);
  });

  it("is emailed to the admin's colleagues too", async () => {
    const { admin } = await createMatchedJob();
    const colleague = await createColleague(admin);

    await sendJobRemindersAt('2027-02-04T06:30');
    await runQueuedTasks();

    expect(listEmailTitles(colleague)).toEqual([TITLE]);
  });

  it('is sent once when the task runs twice at the same time', async () => {
    const { admin } = await createMatchedJob();

    await Promise.all([
      sendJobRemindersAt('2027-02-04T06:30'),
      sendJobRemindersAt('2027-02-04T06:30'),
    ]);

    expect(await listReminderTitles(admin)).toEqual([TITLE]);
  });

  it("is not repeated before the job's second day", async () => {
    const { admin } = await createMatchedJob({}, { endDate: '2027-02-05' });
    await sendJobRemindersAt('2027-02-04T06:30');

    await sendJobRemindersAt('2027-02-05T06:30');

    expect(await listReminderTitles(admin)).toEqual([TITLE]);
  });

  it('is not sent for a job posted within that hour', async () => {
    server.clock.setTime('2027-02-04T06:45:00+13:00');
    const { admin } = await createMatchedJob();

    await sendJobRemindersAt('2027-02-04T06:46');

    expect(await listReminderTitles(admin)).toEqual([]);
  });

  it('is not sent once the job is filled', async () => {
    const { admin } = await createBookedJob();

    await sendJobRemindersAt('2027-02-04T06:30');

    expect(await listReminderTitles(admin)).toEqual([]);
  });
});

describe("the reminder of Friday's booking", () => {
  const TITLE = 'Your booking is coming up';
  const bookFriday = () => createBookedJob({}, { startDate: '2027-02-05' });

  it.each([
    ['is not due on Thursday at 5:59 pm', '2027-02-04T17:59', []],
    ['is due on Thursday at 6:00 pm', '2027-02-04T18:00', [TITLE]],
    ['catches up after downtime', '2027-02-05T06:00', [TITLE]],
    ['lapses when the shift starts', '2027-02-05T07:30', []],
  ])('%s', async (_behaviour, localTime, expectedTitles) => {
    const { teacher } = await bookFriday();

    await sendJobRemindersAt(localTime);

    expect(await listReminderTitles(teacher)).toEqual(expectedTitles);
  });

  it('is emailed once when the task runs twice', async () => {
    const { teacher } = await bookFriday();
    await runQueuedTasks();

    await sendJobRemindersAt('2027-02-04T18:00');
    await sendJobRemindersAt('2027-02-04T18:01');
    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['You’re booked', TITLE]);
  });

  it('is not sent after the teacher withdraws', async () => {
    const { teacher, application } = await bookFriday();
    await runAction(teacher, application, 'withdraw', { reason: 'Sick' });

    await sendJobRemindersAt('2027-02-04T18:00');

    expect(await listReminderTitles(teacher)).toEqual([]);
  });
});

describe('the reminders of a police vet that is three years old on 10 May 2027', () => {
  const FIRST_TITLE = 'Your police vet needs renewing soon';
  const FINAL_TITLE = 'Time to renew your police vet';
  const policeVetDate = '2024-05-10';

  it.each([
    ['are not due 91 days before', '2027-02-08', []],
    ['start 90 days before', '2027-02-09', [FIRST_TITLE]],
    ['catch up with the first 31 days before', '2027-04-09', [FIRST_TITLE]],
    ['skip a missed first reminder 30 days before', '2027-04-10', [FINAL_TITLE]],
  ])('%s', async (_behaviour, date, expectedTitles) => {
    const teacher = await createTeacher({ policeVetDate });

    await sendPoliceVetRemindersOn(date);

    expect(await listReminderTitles(teacher)).toEqual(expectedTitles);
  });

  it('are each emailed once, however often the task runs', async () => {
    const teacher = await createTeacher({ policeVetDate });

    for (const date of ['2027-02-09', '2027-02-09', '2027-02-10', '2027-04-10', '2027-04-11']) {
      await sendPoliceVetRemindersOn(date);
      await runQueuedTasks();
    }

    expect(listEmailTitles(teacher)).toEqual([FIRST_TITLE, FINAL_TITLE]);
  });

  it('are sent to an admin too', async () => {
    const admin = await createAdmin({ policeVetDate });

    await sendPoliceVetRemindersOn('2027-02-09');

    expect(await listReminderTitles(admin)).toEqual([FIRST_TITLE]);
  });

  it('are not sent while a renewal awaits review', async () => {
    const teacher = await createTeacher({ policeVetDate });
    await attachDocument(teacher, 'police_vet');

    await sendPoliceVetRemindersOn('2027-02-09');

    expect(await listReminderTitles(teacher)).toEqual([]);
  });

  it('are not sent to a suspended teacher', async () => {
    const teacher = await createTeacher({ policeVetDate, status: 'suspended' });

    await sendPoliceVetRemindersOn('2027-02-09');

    expect(await listReminderTitles(teacher)).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';

import { readItems } from '../support/api-client.js';
import { createApplication, runAction, sendAction } from '../support/applications.js';
import { exportHours, listHours } from '../support/hours.js';
import { bookTeacher, getJob, getShortlist, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

describe('withdrawing after day one of three', () => {
  async function withdrawOnTuesdayEvening() {
    const dates = { startDate: '2027-02-09', endDate: '2027-02-11' };
    const context = await createApplication('confirmed', dates);
    server.clock.setTime('2027-02-09T19:00:00+13:00');
    const { teacher, application } = context;
    const withdrawn = await runAction(teacher, application, 'withdraw', { reason: 'I’m unwell' });
    return { ...context, application: withdrawn };
  }

  it('records the cause and the reason', async () => {
    const { application } = await withdrawOnTuesdayEvening();

    expect(application).toMatchObject({
      withdrawalCause: 'teacher_withdrew',
      reason: 'I’m unwell',
    });
  });

  it('reopens the job for the remaining days', async () => {
    const { admin, job } = await withdrawOnTuesdayEvening();

    expect(await getJob(admin, job)).toMatchObject({
      state: 'open',
      filledBy: null,
      openShifts: [{ workDate: '2027-02-10' }, { workDate: '2027-02-11' }],
    });
  });

  it('credits each teacher with their own days in the export', async () => {
    const { admin, teacher, job } = await withdrawOnTuesdayEvening();
    const replacement = await createTeacher();
    await bookTeacher(admin, job, replacement);

    expect(await exportHours(admin)).toMatchObject([
      { Date: '2027-02-09', Teacher: teacher.displayName, Hours: '8' },
      { Date: '2027-02-10', Teacher: replacement.displayName, Hours: '8' },
      { Date: '2027-02-11', Teacher: replacement.displayName, Hours: '8' },
    ]);
  });

  it('shortlists for the remaining days, without the teacher who withdrew', async () => {
    const replacement = await createTeacher({ availableDays: [3, 4] });

    const { admin, job } = await withdrawOnTuesdayEvening();

    expect(await getShortlist(admin, job)).toMatchObject([{ teacherId: replacement.id }]);
  });

  it('notifies a teacher who matches only the remaining days', async () => {
    const replacement = await createTeacher({ availableDays: [3, 4] });

    await withdrawOnTuesdayEvening();
    await runQueuedTasks();

    expect(await listNotificationKinds(replacement)).toEqual(['new_job']);
  });

  it('keeps the day worked as a past booking', async () => {
    const { teacher, job } = await withdrawOnTuesdayEvening();

    expect(await readItems(teacher.api.get('/bookings?period=past'))).toMatchObject([
      { jobId: job.id, job: { teacherView: { shifts: [{ workDate: '2027-02-09' }] } } },
    ]);
  });

  it('counts the day worked as prior work', async () => {
    const { admin } = await withdrawOnTuesdayEvening();

    const laterJob = await publishJob(admin, { startDate: '2027-02-15' });

    expect(await getShortlist(admin, laterJob)).toMatchObject([
      { score: 84, teacher: { priorJobCount: 1 } },
    ]);
  });
});

describe('leaving a 7:30 to 15:30 shift at 10:00', () => {
  const TEN_AM = '2027-02-03T21:00:00.000Z';

  async function bookShiftUnderWay() {
    const context = await createApplication('confirmed');
    server.clock.setTime(TEN_AM);
    return context;
  }

  it('splits the shift between the teacher and the replacement', async () => {
    const { admin, teacher, job, application } = await bookShiftUnderWay();
    const replacement = await createTeacher();

    await runAction(teacher, application, 'withdraw');
    await bookTeacher(admin, job, replacement);

    expect(await listHours(admin)).toMatchObject([
      { teacherName: teacher.displayName, startTime: '07:30', endTime: '10:00', minutes: 150 },
      { teacherName: replacement.displayName, startTime: '10:00', endTime: '15:30', minutes: 330 },
    ]);
  });

  it('credits nothing to a no-show', async () => {
    const { admin, application } = await bookShiftUnderWay();

    await runAction(admin, application, 'release', { noShow: true });

    expect(await listHours(admin)).toEqual([]);
  });

  it('reopens only the remainder when the released teacher did turn up', async () => {
    const { admin, job, application } = await bookShiftUnderWay();

    await runAction(admin, application, 'release', { noShow: false });

    expect(await getJob(admin, job)).toMatchObject({ openShifts: [{ startsAt: TEN_AM }] });
  });
});

describe('withdrawing a booking', () => {
  it('credits nothing at the instant that the shift starts', async () => {
    const { teacher, application } = await createApplication('confirmed', { dailyStart: '07:30' });
    server.clock.setTime('2027-02-04T07:30:00+13:00');

    await runAction(teacher, application, 'withdraw');

    expect(await listHours(teacher)).toEqual([]);
  });

  it('tells the teachers who had lost the job', async () => {
    const { admin, teacher, job } = await createApplication('applied');
    const bookedTeacher = await createTeacher();

    await runAction(bookedTeacher, await bookTeacher(admin, job, bookedTeacher), 'withdraw');

    expect(await listNotificationKinds(teacher)).toEqual(['reopened', 'filled']);
  });

  it('frees the teacher for another job at that time', async () => {
    const { admin, teacher, application } = await createApplication('confirmed');
    await runAction(teacher, application, 'withdraw');

    const { state } = await bookTeacher(admin, await publishJob(admin), teacher);

    expect(state).toBe('confirmed');
  });

  it('is refused once the job has ended', async () => {
    const { teacher, application } = await createApplication('confirmed');
    server.clock.advanceTime({ hours: 10 });

    const { body } = await sendAction(teacher, application, 'withdraw');

    expect(body).toMatchObject({ statusCode: 409, code: 'job_ended' });
  });
});

describe('releasing a teacher', () => {
  it('records the cause', async () => {
    const { admin, application } = await createApplication('confirmed');

    const { withdrawalCause } = await runAction(admin, application, 'release');

    expect(withdrawalCause).toBe('released');
  });

  it('tells the teacher', async () => {
    const { admin, teacher, application } = await createApplication('confirmed');

    await runAction(admin, application, 'release');

    expect(await listNotificationKinds(teacher)).toEqual(['withdrawn', 'confirmed']);
  });
});

import { describe, expect, it } from 'vitest';

import { readBody, readPages } from '../support/api-client.js';
import { createApplication, runAction } from '../support/applications.js';
import {
  bookTeacher,
  getShortlist,
  inviteTeacher,
  publishJob,
  refreshShortlist,
} from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createAdmin, createTeacher, createTeachers } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

async function buildShortlist(values) {
  const admin = await createAdmin();
  return getShortlist(admin, await publishJob(admin, values));
}

const listTeacherIds = (shortlist) => shortlist.map(({ teacherId }) => teacherId);

describe('eligibility', () => {
  it.each([
    ['whose radius does not reach the job', { distanceKm: 10.001, radiusKm: 10 }],
    ['who is unqualified when the job requires it', { qualified: false }],
    ['of another sector', { sectors: ['primary', 'secondary'] }],
    ['who does not work one of the days', { availableDays: [1, 2, 3, 4] }],
    ['who is pending', { status: 'pending' }],
    ['who is suspended', { status: 'suspended' }],
  ])('excludes a teacher %s', async (_description, values) => {
    await createTeacher(values);

    expect(await buildShortlist({ endDate: '2027-02-05', qualifiedRequired: true })).toEqual([]);
  });

  it('includes a teacher at exactly their radius', async () => {
    await createTeacher({ distanceKm: 50, radiusKm: 50 });

    expect(await buildShortlist()).toMatchObject([{ distanceKm: 50, score: 40 }]);
  });

  it('includes a teacher who never works Mondays when the Monday is a holiday', async () => {
    await createTeacher({ availableDays: [2, 3, 4, 5] });

    const shortlist = await buildShortlist({ startDate: '2027-02-04', endDate: '2027-02-09' });

    expect(shortlist).toHaveLength(1);
  });
});

describe('the score', () => {
  it('is 64 for a qualified teacher 4 km away with a 10 km radius', async () => {
    await createTeacher({ qualified: true, distanceKm: 4, radiusKm: 10 });

    expect(await buildShortlist()).toMatchObject([{ rank: 1, score: 64, distanceKm: 4 }]);
  });

  it('is given to one decimal place', async () => {
    await createTeacher({ qualified: false, distanceKm: 3.333, radiusKm: 10 });

    expect(await buildShortlist()).toMatchObject([{ score: 56.7, distanceKm: 3.3 }]);
  });

  it('is explained by its four parts', async () => {
    const { admin } = await createApplication('confirmed');
    server.clock.advanceTime({ days: 1 });

    const [entry] = await getShortlist(admin, await publishJob(admin, { startDate: '2027-02-05' }));

    expect(entry.scoreParts).toEqual([
      { kind: 'distance', points: 24, maxPoints: 40 },
      { kind: 'availability', points: 30, maxPoints: 30 },
      { kind: 'priorWork', points: 20, maxPoints: 20 },
      { kind: 'qualification', points: 10, maxPoints: 10 },
    ]);
  });

  it('does not count a booking yet to be worked as prior work', async () => {
    const { admin } = await createApplication('confirmed');

    const job = await publishJob(admin, { startDate: '2027-02-05' });

    expect(await getShortlist(admin, job)).toMatchObject([{ score: 64 }]);
  });
});

describe('the order', () => {
  it('gives a tie to the nearer teacher', async () => {
    const farther = await createTeacher({ distanceKm: 8, radiusKm: 20 });
    const nearer = await createTeacher({ distanceKm: 4, radiusKm: 10 });

    expect(listTeacherIds(await buildShortlist())).toEqual([nearer.id, farther.id]);
  });

  it('keeps the ten lowest ids of twelve equal teachers', async () => {
    const teachers = await createTeachers(12);
    const sortedIds = teachers.map(({ id }) => id).sort();

    expect(listTeacherIds(await buildShortlist())).toEqual(sortedIds.slice(0, 10));
  });

  it('holds across pages', async () => {
    await createTeachers(2);
    const { admin, job } = await createApplication('none');

    const pages = await readPages(admin, `/jobs/${job.id}/shortlist`);

    expect(pages).toMatchObject([[{ rank: 1 }, { rank: 2 }], [{ rank: 3 }]]);
  });
});

describe('the stored shortlist', () => {
  it('does not gain a teacher who joins later', async () => {
    const admin = await createAdmin();
    const job = await publishJob(admin);

    await createTeacher();

    expect(await getShortlist(admin, job)).toEqual([]);
  });

  it('leaves out a teacher who has since been booked elsewhere', async () => {
    const { admin, teacher, job } = await createApplication('none');

    await bookTeacher(admin, await publishJob(admin), teacher);

    expect(await getShortlist(admin, job)).toEqual([]);
  });

  it('leaves out a teacher who has since been deleted', async () => {
    const { admin, teacher, job } = await createApplication('none');

    await readBody(teacher.api.delete('/me'));

    expect(await getShortlist(admin, job)).toEqual([]);
  });
});

describe('rebuilding the shortlist', () => {
  it('adds a newly eligible teacher on refresh', async () => {
    const admin = await createAdmin();
    const job = await publishJob(admin);
    const teacher = await createTeacher();

    expect(listTeacherIds(await refreshShortlist(admin, job))).toEqual([teacher.id]);
  });

  it('adds the eleventh teacher when one of the ten declines', async () => {
    const [teacher] = await createTeachers(10, { distanceKm: 1 });
    const { admin, teacher: eleventh, job } = await createApplication('none');

    await runAction(teacher, await inviteTeacher(admin, job, teacher), 'decline');

    const shortlist = await getShortlist(admin, job);
    expect(shortlist.at(-1)).toMatchObject({ teacherId: eleventh.id, rank: 10 });
  });

  it.each(['declined', 'withdrawn'])('skips a teacher who has %s', async (state) => {
    const { admin, job } = await createApplication(state);

    expect(await refreshShortlist(admin, job)).toEqual([]);
  });

  it('notifies earlier and newly eligible teachers once each', async () => {
    const { admin, teacher, job } = await createApplication('none');
    await runQueuedTasks();
    const newTeacher = await createTeacher();

    await refreshShortlist(admin, job);
    await refreshShortlist(admin, job);
    await runQueuedTasks();

    expect(await listNotificationKinds(teacher)).toEqual(['new_job']);
    expect(await listNotificationKinds(newTeacher)).toEqual(['new_job']);
  });
});

describe('a job that is filled before its announcement runs', () => {
  async function announceFilledJob() {
    const admin = await createAdmin();
    const otherTeacher = await createTeacher();
    await bookTeacher(admin, await publishJob(admin), await createTeacher());
    await runQueuedTasks();
    return otherTeacher;
  }

  it("is still recorded in the other matches' alerts", async () => {
    const otherTeacher = await announceFilledJob();

    expect(await listNotificationKinds(otherTeacher)).toEqual(['new_job']);
  });

  it('is not emailed to them', async () => {
    const otherTeacher = await announceFilledJob();

    expect(server.mailCatcher.listMessagesTo(otherTeacher.email)).toEqual([]);
  });
});

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { jobs } from '../../src/database/tables/index.js';
import { countStatuses, readBody, readItems } from '../support/api-client.js';
import { buildJobRequest, cancelJob, getJob, publishJob } from '../support/jobs.js';
import { createAdmin, createColleague, createTeacher, createTeachers } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

describe('publishing a job', () => {
  it('returns the open job, with autoConfirm off', async () => {
    const admin = await createAdmin();
    const request = buildJobRequest({ notes: 'Kōwhai room\nBring a hat', hourlyRateCents: 3850 });

    const { status, body } = await admin.api.post('/jobs').send(request);

    expect(status).toBe(201);
    expect(body).toMatchObject({ ...request, state: 'open', autoConfirm: false });
  });

  it('returns the same body as reading the job', async () => {
    const admin = await createAdmin();

    const job = await publishJob(admin, { endDate: '2027-02-09' });

    expect(job).toEqual(await getJob(admin, job));
  });

  it.each([
    [201, 1000],
    [422, 1001],
  ])('gives %i for notes of %i characters', async (expectedStatus, length) => {
    const admin = await createAdmin();
    const request = buildJobRequest({ notes: 'ā'.repeat(length) });

    const { status } = await admin.api.post('/jobs').send(request);

    expect(status).toBe(expectedStatus);
  });

  it('is refused while the organisation is unverified', async () => {
    const admin = await createAdmin({ organisation: { status: 'pending' } });

    const { status } = await admin.api.post('/jobs').send(buildJobRequest());

    expect(status).toBe(403);
  });

  it('stores one job for simultaneous retries', async () => {
    const admin = await createAdmin();
    const request = buildJobRequest();

    const statusCounts = await countStatuses(
      Array.from({ length: 5 }, () => admin.api.post('/jobs').send(request)),
    );

    expect(statusCounts).toEqual({ 201: 5 });
    expect(await readItems(admin.api.get('/jobs'))).toHaveLength(1);
  });

  it('returns the same job for a retry after its start date', async () => {
    const admin = await createAdmin();
    const { id, createdAt } = await publishJob(admin);

    server.clock.advanceTime({ days: 1 });

    expect(await publishJob(admin, { id })).toMatchObject({ id, createdAt });
  });

  it('refuses a reused id with different content', async () => {
    const admin = await createAdmin();
    const { id } = await publishJob(admin);

    const { body } = await admin.api.post('/jobs').send(buildJobRequest({ id, dailyEnd: '16:00' }));

    expect(body).toMatchObject({ statusCode: 409, code: 'job_id_reused' });
  });

  it("refuses the id of another organisation's identical job", async () => {
    const { id } = await publishJob(await createAdmin());
    const otherAdmin = await createAdmin();

    const { body } = await otherAdmin.api.post('/jobs').send(buildJobRequest({ id }));

    expect(body).toMatchObject({ statusCode: 409, code: 'job_id_reused' });
  });
});

describe('the limit of 100 jobs a day', () => {
  const sendJob = (admin) =>
    admin.api.post('/jobs').send(buildJobRequest({ startDate: '2027-02-05' }));

  async function createJobs(jobCount) {
    const admin = await createAdmin();
    const job = await publishJob(admin);
    const [row] = await server.orm.select().from(jobs);
    const copies = Array.from({ length: jobCount - 1 }, () => ({ ...row, id: randomUUID() }));
    await server.orm.insert(jobs).values(copies);
    return { admin, job };
  }

  it('is shared by colleagues who publish at once', async () => {
    const { admin } = await createJobs(99);
    const colleague = await createColleague(admin);

    expect(await countStatuses([sendJob(admin), sendJob(colleague)])).toEqual({ 201: 1, 429: 1 });
  });

  it('says when the next job is allowed', async () => {
    const { admin } = await createJobs(100);

    server.clock.advanceTime({ hours: 23 });

    expect(await sendJob(admin)).toMatchObject({
      body: { code: 'job_limit_reached' },
      headers: { 'retry-after': '3600' },
    });
  });

  it('ends after 24 hours', async () => {
    const { admin } = await createJobs(100);

    server.clock.advanceTime({ hours: 24 });

    expect((await sendJob(admin)).status).toBe(201);
  });

  it('does not refuse a retry', async () => {
    const { admin, job } = await createJobs(100);

    expect(await publishJob(admin, { id: job.id })).toEqual(job);
  });
});

describe('editing a published job', () => {
  const sendEdit = (admin, job, values) => admin.api.patch(`/jobs/${job.id}`).send(values);

  it('changes the notes that teachers read', async () => {
    const admin = await createAdmin();
    const job = await publishJob(admin);

    await sendEdit(admin, job, { notes: ' Park at the back ' });

    expect(await getJob(await createTeacher(), job)).toMatchObject({ notes: 'Park at the back' });
  });

  it('refuses any other field', async () => {
    const admin = await createAdmin();
    const job = await publishJob(admin);

    const { status } = await sendEdit(admin, job, { notes: '', dailyEnd: '17:00' });

    expect(status).toBe(422);
  });

  it('is refused once the job is cancelled', async () => {
    const admin = await createAdmin();
    const job = await cancelJob(admin, await publishJob(admin));

    const { body } = await sendEdit(admin, job, { notes: 'Park at the back' });

    expect(body).toMatchObject({ statusCode: 409, code: 'job_cancelled' });
  });
});

describe("a new job's defaults", () => {
  const getDefaults = (admin) => readBody(admin.api.get('/job-drafts/defaults'));

  it.each([
    ['2027-02-04', 'at 6:15 am on Thursday', '2027-02-04T06:15:00+13:00'],
    ['2027-02-04', "during Thursday's shift", '2027-02-04T12:00:00+13:00'],
    ['2027-02-05', 'at 11:30 pm on Thursday', '2027-02-04T23:30:00+13:00'],
    ['2027-02-09', 'on the evening before a long weekend', '2027-02-05T18:00:00+13:00'],
  ])('start on %s %s', async (startDate, _description, instant) => {
    server.clock.setTime(instant);

    expect(await getDefaults(await createAdmin())).toMatchObject({ startDate });
  });

  it("suit the organisation's type before its first job", async () => {
    const admin = await createAdmin({ organisation: { type: 'school' } });

    expect(await getDefaults(admin)).toMatchObject({ sector: 'primary', qualifiedRequired: true });
  });

  it("take the hours and role of the organisation's last job", async () => {
    const admin = await createAdmin();
    const values = { dailyStart: '09:00', dailyEnd: '13:00', ageGroup: 'Over 3s' };
    await publishJob(admin);
    server.clock.advanceTime({ minutes: 1 });
    await publishJob(admin, values);

    expect(await getDefaults(admin)).toMatchObject(values);
  });
});

it('lists the calendar of a date range with its holidays', async () => {
  const admin = await createAdmin();

  const { body } = await admin.api.get(
    '/job-drafts/calendar?startDate=2027-02-05&endDate=2027-02-09',
  );

  expect(body.days).toEqual([
    { date: '2027-02-05', isWorkDate: true, holidayName: null },
    { date: '2027-02-06', isWorkDate: false, holidayName: 'Waitangi Day' },
    { date: '2027-02-07', isWorkDate: false, holidayName: null },
    { date: '2027-02-08', isWorkDate: false, holidayName: 'Waitangi Day' },
    { date: '2027-02-09', isWorkDate: true, holidayName: null },
  ]);
});

describe('previewing a job', () => {
  const previewJob = (admin, values) =>
    readBody(admin.api.post('/job-drafts/preview').send(buildJobRequest(values)));

  it('counts the matches and the hours', async () => {
    await createTeachers(12);
    await createTeacher({ distanceKm: 30 });

    expect(await previewJob(await createAdmin(), { endDate: '2027-02-05' })).toEqual({
      matchCount: 12,
      workDates: ['2027-02-04', '2027-02-05'],
      totalMinutes: 960,
      suggestions: [],
    });
  });

  it('stores no job', async () => {
    const admin = await createAdmin();

    await previewJob(admin);

    expect(await readItems(admin.api.get('/jobs'))).toEqual([]);
  });

  it('suggests including unqualified teachers when only they would match', async () => {
    await createTeachers(6, { qualified: false });

    const { suggestions } = await previewJob(await createAdmin(), { qualifiedRequired: true });

    expect(suggestions).toEqual([{ kind: 'include_unqualified', matchCount: 6 }]);
  });

  it('suggests the first day alone when nobody is free for every day', async () => {
    await createTeacher({ availableDays: [4] });

    const { suggestions } = await previewJob(await createAdmin(), { endDate: '2027-02-05' });

    expect(suggestions).toEqual([{ kind: 'first_day_only', matchCount: 1 }]);
  });
});

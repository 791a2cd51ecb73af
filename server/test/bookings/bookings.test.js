import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { verificationDocs } from '../../src/database/tables/index.js';
import { readBody, readItems, readPages } from '../support/api-client.js';
import { createApplication } from '../support/applications.js';
import { exportHours, FEBRUARY_QUERY, listHours } from '../support/hours.js';
import { bookTeacher, publishJob } from '../support/jobs.js';
import { CHATHAM_ISLANDS, createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

describe("a teacher's bookings", () => {
  async function bookThreeJobs() {
    const admin = await createAdmin();
    const teacher = await createTeacher();
    for (const startDate of ['2027-02-10', '2027-02-11', '2027-02-09']) {
      await bookTeacher(admin, await publishJob(admin, { startDate }), teacher);
    }
    return teacher;
  }

  async function readDatePages(teacher, period) {
    const pages = await readPages(teacher, `/bookings?period=${period}`);
    return pages.map((bookings) => bookings.map(({ job }) => job.startDate));
  }

  it('are paged soonest first when upcoming', async () => {
    const teacher = await bookThreeJobs();

    const pages = await readDatePages(teacher, 'upcoming');

    expect(pages).toEqual([['2027-02-09', '2027-02-10'], ['2027-02-11']]);
  });

  it('are paged latest first when past', async () => {
    const teacher = await bookThreeJobs();
    server.clock.advanceTime({ days: 10 });

    const pages = await readDatePages(teacher, 'past');

    expect(pages).toEqual([['2027-02-11', '2027-02-10'], ['2027-02-09']]);
  });

  it.each([
    ['upcoming', 'a second before', '2027-02-05T15:29:59+13:00', 'past'],
    ['past', 'as soon as', '2027-02-05T15:30:00+13:00', 'upcoming'],
  ])('are %s %s the last shift ends', async (period, _description, instant, otherPeriod) => {
    const { teacher } = await createApplication('confirmed', { endDate: '2027-02-05' });

    server.clock.setTime(instant);

    expect(await readItems(teacher.api.get(`/bookings?period=${period}`))).toHaveLength(1);
    expect(await readItems(teacher.api.get(`/bookings?period=${otherPeriod}`))).toEqual([]);
  });
});

describe('the check record', () => {
  const requestCheckRecord = (admin, { id }) => admin.api.get(`/applications/${id}/check-record`);

  it('lists what was checked and when, without documents or references', async () => {
    const admin = await createAdmin();
    const teacher = await createTeacher({ policeVetDate: '2025-06-01' });
    const application = await bookTeacher(admin, await publishJob(admin), teacher);

    expect(await readBody(requestCheckRecord(admin, application))).toEqual({
      teacherName: teacher.displayName,
      registrationNo: '123456',
      checks: [
        { kind: 'id', result: 'pass', checkedAt: '2027-02-04' },
        { kind: 'police_vet', result: 'pass', checkedAt: '2025-06-01' },
        { kind: 'registration', result: 'pass', checkedAt: '2027-02-04' },
      ],
      policeVetRenewalDate: '2028-06-01',
      isPoliceVetRenewalDue: false,
    });
  });

  it('does not disclose a police vet that failed after the booking', async () => {
    const { admin, application } = await createApplication('confirmed');
    await server.orm
      .update(verificationDocs)
      .set({ result: 'fail' })
      .where(eq(verificationDocs.kind, 'police_vet'));

    const { checks } = await readBody(requestCheckRecord(admin, application));

    expect(checks).toMatchObject([{ kind: 'id' }, { kind: 'registration' }]);
  });

  it('gives 404 before the teacher is booked', async () => {
    const { admin, application } = await createApplication('accepted');

    expect((await requestCheckRecord(admin, application)).status).toBe(404);
  });

  it('gives 404 once the teacher is deleted', async () => {
    const { admin, teacher, application } = await createApplication('confirmed');

    await teacher.api.delete('/me');

    expect((await requestCheckRecord(admin, application)).status).toBe(404);
  });
});

describe('booked hours', () => {
  it('are paged earliest first', async () => {
    const { admin } = await createApplication('confirmed', { endDate: '2027-02-09' });

    expect(await readPages(admin, `/hours?${FEBRUARY_QUERY}`)).toMatchObject([
      [{ workDate: '2027-02-04' }, { workDate: '2027-02-05' }],
      [{ workDate: '2027-02-09' }],
    ]);
  });

  it('are totalled over the whole range, including both its ends', async () => {
    const { admin } = await createApplication('confirmed', { endDate: '2027-02-10' });

    const { body } = await admin.api.get('/hours?startDate=2027-02-05&endDate=2027-02-09&limit=1');

    expect(body).toMatchObject({ shiftCount: 2, totalMinutes: 960 });
  });

  it.each(['admin', 'teacher'])("hold only the %s's own booked shifts", async (role) => {
    const context = await createApplication('confirmed');
    await publishJob(context.admin);
    await createApplication('confirmed');

    expect(await listHours(context[role])).toMatchObject([{ jobId: context.job.id }]);
  });

  it('are in Chatham Islands time there', async () => {
    const admin = await createAdmin({ organisation: CHATHAM_ISLANDS });
    const job = await publishJob(admin, { dailyStart: '08:00', dailyEnd: '15:00' });
    await bookTeacher(admin, job, await createTeacher(CHATHAM_ISLANDS));

    expect(await listHours(admin)).toMatchObject([{ startTime: '08:00', endTime: '15:00' }]);
  });

  it.each(['2027-01-31', '2028-02-02'])('refuse 2027-02-01 to %s', async (endDate) => {
    const admin = await createAdmin();

    const { body } = await admin.api.get('/hours').query({ startDate: '2027-02-01', endDate });

    expect(body).toMatchObject({ statusCode: 422, code: 'invalid_date_range' });
  });
});

describe('the CSV export', () => {
  const jobValues = { dailyStart: '08:00', dailyEnd: '15:20', hourlyRateCents: 3850 };
  const sharedColumns = {
    Date: '2027-02-04',
    Start: '08:00',
    Finish: '15:20',
    'Age group': 'Under 2s',
    Hours: '7.33',
    'Hourly rate': '38.50',
  };

  async function exportTeacherShift(teacherValues) {
    const admin = await createAdmin();
    await bookTeacher(admin, await publishJob(admin), await createTeacher(teacherValues));
    return exportHours(admin);
  }

  it('gives a provider the payroll columns of each shift', async () => {
    const { admin, teacher } = await createApplication('confirmed', jobValues);

    expect(await exportHours(admin)).toEqual([
      {
        ...sharedColumns,
        Teacher: teacher.displayName,
        Qualified: 'Yes',
        'Registration number': '123456',
      },
    ]);
  });

  it('gives a teacher the provider of each shift, with its macrons', async () => {
    const { teacher } = await createApplication('confirmed', jobValues);

    expect(await exportHours(teacher)).toEqual([
      { ...sharedColumns, Provider: 'Little Kōwhai Early Learning' },
    ]);
  });

  it('leaves an absent registration number and rate empty', async () => {
    expect(await exportTeacherShift({ qualified: false })).toMatchObject([
      { Qualified: 'No', 'Registration number': '', 'Hourly rate': '' },
    ]);
  });

  it.each(['none', 'confirmed'])(
    'starts with a byte order mark (application: %s)',
    async (state) => {
      const { admin } = await createApplication(state);

      const { headers, text } = await admin.api.get(`/hours/export?${FEBRUARY_QUERY}`);

      expect(headers['content-type']).toBe('text/csv; charset=utf-8');
      expect(text).toMatch(/^\uFEFFDate,/);
    },
  );

  it.each(['=SUM(A1)', '+1', '-1', '@Aroha'])('keeps the name %s as text', async (displayName) => {
    const records = await exportTeacherShift({ displayName });

    expect(records).toMatchObject([{ Teacher: `'${displayName}` }]);
  });

  it.each(['Ngata, "Ro"', 'Aroha\nNgata'])('keeps the name %j in one cell', async (displayName) => {
    expect(await exportTeacherShift({ displayName })).toMatchObject([{ Teacher: displayName }]);
  });
});

import { describe, expect, it } from 'vitest';

import { buildJobRequest, publishJob } from '../support/jobs.js';
import { CHATHAM_ISLANDS, createAdmin } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

/** Returns the body of the response, which is a job or an error. */
async function sendJob(values, organisation) {
  const admin = await createAdmin({ organisation });
  const { body } = await admin.api.post('/jobs').send(buildJobRequest(values));
  return body;
}

const describeShift = (start, end) => ({
  startsAt: new Date(start).toISOString(),
  endsAt: new Date(end).toISOString(),
});

describe('at 6:15 am in Auckland', () => {
  it("places today's shift in New Zealand time", async () => {
    const job = await sendJob({ startDate: '2027-02-04', dailyStart: '07:30', dailyEnd: '15:30' });

    expect(job.openShifts).toMatchObject([
      describeShift('2027-02-04T07:30+13:00', '2027-02-04T15:30+13:00'),
    ]);
  });

  it("refuses to start on UTC's date, which is yesterday", async () => {
    const error = await sendJob({ startDate: '2027-02-03', endDate: '2027-02-04' });

    expect(error).toMatchObject({ statusCode: 422, code: 'start_date_past' });
  });
});

describe('at 11:30 pm in Auckland', () => {
  const todayAndTomorrow = { startDate: '2027-02-04', endDate: '2027-02-05' };

  function sendLateJob(values, organisation) {
    server.clock.setTime('2027-02-04T23:30:00+13:00');
    return sendJob(values, organisation);
  }

  it("leaves out today's shift", async () => {
    const job = await sendLateJob(todayAndTomorrow);

    expect(job.workDates).toEqual(['2027-02-05']);
  });

  it('refuses a job for today alone', async () => {
    const error = await sendLateJob({ startDate: '2027-02-04' });

    expect(error).toMatchObject({ statusCode: 422, code: 'no_shifts_left' });
  });

  it('is already tomorrow on the Chatham Islands', async () => {
    const error = await sendLateJob(todayAndTomorrow, CHATHAM_ISLANDS);

    expect(error).toMatchObject({ statusCode: 422, code: 'start_date_past' });
  });
});

describe('wall-clock hours', () => {
  it.each([
    ['daylight saving ends', '2027-04-04', '01:00+13:00', '08:00+12:00'],
    ['daylight saving has just ended', '2027-04-04', '07:30+12:00', '15:30+12:00'],
    ['daylight saving starts', '2027-09-26', '01:00+12:00', '08:00+13:00'],
    ['daylight saving has just started', '2027-09-26', '07:30+13:00', '15:30+13:00'],
    ["the server's own zone skips an hour", '2027-03-14', '02:30+13:00', '23:30+13:00'],
    ["the server's own zone repeats an hour", '2027-11-07', '01:30+13:00', '22:30+13:00'],
  ])('hold on the day that %s', async (_description, startDate, start, end) => {
    const hours = { dailyStart: start.slice(0, 5), dailyEnd: end.slice(0, 5) };

    const job = await sendJob({ startDate, ...hours });

    expect(job.openShifts).toMatchObject([
      describeShift(`${startDate}T${start}`, `${startDate}T${end}`),
    ]);
  });

  it('stay the same on both sides of a daylight-saving weekend', async () => {
    const job = await sendJob({ startDate: '2027-04-02', endDate: '2027-04-05' });

    expect(job.openShifts).toMatchObject([
      describeShift('2027-04-02T07:30+13:00', '2027-04-02T15:30+13:00'),
      describeShift('2027-04-05T07:30+12:00', '2027-04-05T15:30+12:00'),
    ]);
  });

  it('follow Chatham Islands time there', async () => {
    const job = await sendJob({ startDate: '2027-09-24', endDate: '2027-09-26' }, CHATHAM_ISLANDS);

    expect(job.openShifts).toMatchObject([
      describeShift('2027-09-24T07:30+12:45', '2027-09-24T15:30+12:45'),
      describeShift('2027-09-26T07:30+13:45', '2027-09-26T15:30+13:45'),
    ]);
  });

  it('give no shift within the hour that daylight saving skips', async () => {
    const error = await sendJob({
      startDate: '2027-09-26',
      dailyStart: '02:00',
      dailyEnd: '03:00',
    });

    expect(error).toMatchObject({ statusCode: 422, code: 'no_shifts_left' });
  });
});

describe('work dates', () => {
  it('skip the weekend and the observed Waitangi Day', async () => {
    const job = await sendJob({ startDate: '2027-02-04', endDate: '2027-02-09' });

    expect(job.workDates).toEqual(['2027-02-04', '2027-02-05', '2027-02-09']);
  });

  it.each([
    ['Easter', '2027-03-25', '2027-03-30'],
    ['the observed Anzac Day', '2027-04-23', '2027-04-27'],
    ['Matariki', '2027-06-24', '2027-06-28'],
    ['the observed Christmas holidays', '2027-12-24', '2027-12-29'],
    ['the observed New Year holidays', '2027-12-31', '2028-01-05'],
  ])('skip %s', async (_holiday, startDate, endDate) => {
    const job = await sendJob({ startDate, endDate });

    expect(job.workDates).toEqual([startDate, endDate]);
  });

  it.each([
    ['Auckland', '2028-01-28', '2028-02-01'],
    ['Otago', '2027-03-19', '2027-03-23'],
    ['Canterbury', '2027-11-11', '2027-11-15'],
  ])('skip the anniversary day of %s there', async (region, startDate, endDate) => {
    const job = await sendJob({ startDate, endDate }, { region });

    expect(job.workDates).toEqual([startDate, endDate]);
  });

  it("cover Otago's anniversary day in Auckland", async () => {
    const job = await sendJob({ startDate: '2027-03-19', endDate: '2027-03-23' });

    expect(job.workDates).toContain('2027-03-22');
  });

  it('cover the first and last dates even when they are holidays', async () => {
    const job = await sendJob({ startDate: '2027-02-06', endDate: '2027-02-08' });

    expect(job.workDates).toEqual(['2027-02-06', '2027-02-08']);
  });

  it("are the admin's own when given, sorted and without duplicates", async () => {
    const workDates = ['2027-02-09', '2027-02-04', '2027-02-06', '2027-02-04'];

    const job = await sendJob({ startDate: '2027-02-04', endDate: '2027-02-09', workDates });

    expect(job.workDates).toEqual(['2027-02-04', '2027-02-06', '2027-02-09']);
  });

  it('include a shift that is under way', async () => {
    server.clock.setTime('2027-02-04T15:29:00+13:00');

    const job = await sendJob({ startDate: '2027-02-04', dailyEnd: '15:30' });

    expect(job.workDates).toEqual(['2027-02-04']);
  });
});

describe('validation', () => {
  it.each([
    ['an end before the start', 'endDate', { startDate: '2027-02-05', endDate: '2027-02-04' }],
    ['a shift of no length', 'dailyEnd', { dailyStart: '09:00', dailyEnd: '09:00' }],
    ['a job of 91 days', 'endDate', { endDate: '2027-05-05' }],
    ['a start over a year away', 'startDate', { startDate: '2028-02-05' }],
    ['a work date outside the range', 'workDates', { workDates: ['2027-02-04', '2027-02-05'] }],
    ['an empty list of work dates', 'workDates', { workDates: [] }],
    ['a date that does not exist', 'endDate', { endDate: '2027-02-29' }],
    ['a time that does not exist', 'dailyEnd', { dailyEnd: '24:00' }],
  ])('refuses %s', async (_description, field, values) => {
    expect(await sendJob(values)).toMatchObject({ statusCode: 422, errors: [{ field }] });
  });

  it.each([
    ['a job of 90 days', { endDate: '2027-05-04' }],
    ['a start a year away', { startDate: '2028-02-04' }],
  ])('accepts %s', async (_description, values) => {
    expect(await publishJob(await createAdmin(), values)).toMatchObject(values);
  });
});

import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { createApplication } from '../support/applications.js';
import { getShortlist, publishJob } from '../support/jobs.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';

setUpServer();

const AWAY_NEXT_WEDNESDAY = { date: '2027-02-10', available: false };
const FREE_ON_SATURDAY = { date: '2027-02-13', available: true };

const sendOverrides = (teacher, overrides) =>
  teacher.api.put('/me/availability').send({ overrides });

describe('matching a weekday teacher who is away next Wednesday and free on Saturday', () => {
  it.each([
    ['excludes that Wednesday', 0, { startDate: '2027-02-10' }],
    ['includes the Wednesday after it', 1, { startDate: '2027-02-17' }],
    ['excludes a job across that Wednesday', 0, { startDate: '2027-02-09', endDate: '2027-02-11' }],
    ['includes Friday to that Saturday', 1, { startDate: '2027-02-12', endDate: '2027-02-13' }],
    ['excludes that Saturday to the next', 0, { startDate: '2027-02-13', endDate: '2027-02-20' }],
  ])('%s', async (_description, expectedCount, dates) => {
    const admin = await createAdmin();
    await readBody(sendOverrides(await createTeacher(), [AWAY_NEXT_WEDNESDAY, FREE_ON_SATURDAY]));

    const job = await publishJob(admin, dates);

    expect(await getShortlist(admin, job)).toHaveLength(expectedCount);
  });
});

describe('setting overrides', () => {
  it('leaves other dates as they are', async () => {
    const teacher = await createTeacher();
    await sendOverrides(teacher, [FREE_ON_SATURDAY]);

    const { body } = await sendOverrides(teacher, [AWAY_NEXT_WEDNESDAY]);

    expect(body.overrides).toEqual([AWAY_NEXT_WEDNESDAY, FREE_ON_SATURDAY]);
  });

  it("replaces today's override", async () => {
    const teacher = await createTeacher();
    await sendOverrides(teacher, [{ date: '2027-02-04', available: false }]);

    const { body } = await sendOverrides(teacher, [{ date: '2027-02-04', available: true }]);

    expect(body.overrides).toEqual([{ date: '2027-02-04', available: true }]);
  });

  it('clears a date with null', async () => {
    const teacher = await createTeacher();
    await sendOverrides(teacher, [AWAY_NEXT_WEDNESDAY]);

    const { body } = await sendOverrides(teacher, [{ ...AWAY_NEXT_WEDNESDAY, available: null }]);

    expect(body.overrides).toEqual([]);
  });

  it.each([
    ['yesterday', [{ date: '2027-02-03', available: false }]],
    ['a date over two years away', [{ date: '2029-02-05', available: false }]],
    ['a repeated date', [AWAY_NEXT_WEDNESDAY, { ...AWAY_NEXT_WEDNESDAY, available: true }]],
  ])('refuses %s', async (_description, overrides) => {
    const { body } = await sendOverrides(await createTeacher(), overrides);

    expect(body).toMatchObject({ statusCode: 422, errors: [{ field: 'overrides' }] });
  });
});

it("returns New Zealand's date, the weekly pattern and the booked dates", async () => {
  const { teacher } = await createApplication('confirmed', { endDate: '2027-02-05' });

  expect(await readBody(teacher.api.get('/me/availability'))).toMatchObject({
    today: '2027-02-04',
    availableDays: [1, 2, 3, 4, 5],
    bookedDates: ['2027-02-04', '2027-02-05'],
  });
});

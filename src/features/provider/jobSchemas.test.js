import { getRoleErrors, getScheduleErrors } from './jobSchemas';

describe('getScheduleErrors', () => {
  const clock = { date: '2027-02-04', time: '12:00' };
  const schedule = {
    startDate: '2027-02-04',
    endDate: '2027-02-04',
    dailyStart: '07:30',
    dailyEnd: '15:30',
  };

  it.each([
    ['a shift under way', {}],
    ['exactly 90 days', { endDate: '2027-05-04' }],
    ['a start in exactly a year', { startDate: '2028-02-04', endDate: '2028-02-04' }],
    ['an ended shift that others follow', { endDate: '2027-02-05', dailyEnd: '11:00' }],
  ])('accepts %s', (_title, changes) => {
    expect(getScheduleErrors({ ...schedule, ...changes }, clock)).toEqual({});
  });

  it.each([
    [{ endDate: '2027-02-03' }, { endDate: 'The last day can’t be before the first day.' }],
    [{ endDate: '2027-05-05' }, { endDate: 'A job can run for up to 90 days.' }],
    [
      { startDate: '2028-02-05', endDate: '2028-02-05' },
      { startDate: 'A job must start within a year.' },
    ],
    [{ dailyStart: '15:30' }, { dailyEnd: 'The finish must be after the start.' }],
    [{ dailyEnd: '07:00' }, { dailyEnd: 'The finish must be after the start.' }],
    [{ dailyEnd: '12:00' }, { dailyEnd: expect.stringContaining('That shift has ended.') }],
  ])('names the cause of rejecting %j', (changes, expectedErrors) => {
    expect(getScheduleErrors({ ...schedule, ...changes }, clock)).toEqual(expectedErrors);
  });
});

describe('getRoleErrors', () => {
  it.each([
    [{ ageGroup: '  ' }, { ageGroup: 'Enter the age group or class.' }],
    [{ hourlyRate: 'lots' }, { hourlyRate: 'Enter dollars and cents, like 36.50.' }],
    [{ hourlyRate: '0' }, { hourlyRate: 'Enter more than $0, or leave this blank.' }],
    [{ hourlyRate: '3650' }, { hourlyRate: 'The rate can be up to $500 an hour.' }],
  ])('names the cause of rejecting %j', (changes, expectedErrors) => {
    expect(getRoleErrors({ ageGroup: 'Under 2s', hourlyRate: '', ...changes })).toEqual(
      expectedErrors,
    );
  });
});

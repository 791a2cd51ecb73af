import { addDaysToDate, getDatesInRange, getWeekday, getZonedDate, getZonedTime } from './dates';

const getWallClock = (instant, timeZone) =>
  `${getZonedDate(instant, timeZone)} ${getZonedTime(instant, timeZone)}`;

describe('getZonedDate and getZonedTime', () => {
  it.each([
    ['6:15 am, when UTC is a day behind', '2027-02-03T17:15:00Z', '2027-02-04 06:15'],
    ['11:30 pm', '2027-02-04T10:30:00Z', '2027-02-04 23:30'],
    ['midnight', '2027-02-04T11:00:00Z', '2027-02-05 00:00'],
    ['the last minute of daylight saving', '2027-04-03T13:59:00Z', '2027-04-04 02:59'],
    ['the end of daylight saving', '2027-04-03T14:00:00Z', '2027-04-04 02:00'],
    ['the last minute of standard time', '2027-09-25T13:59:00Z', '2027-09-26 01:59'],
    ['the start of daylight saving', '2027-09-25T14:00:00Z', '2027-09-26 03:00'],
    ['a time that the device’s zone skips', '2027-03-13T13:30:00Z', '2027-03-14 02:30'],
  ])('give Auckland’s wall clock at %s', (_description, instant, expected) => {
    expect(getWallClock(instant)).toBe(expected);
  });

  it.each([
    ['summer', '2027-02-04T10:30:00Z', '2027-02-05 00:15'],
    ['winter', '2027-06-30T18:15:00Z', '2027-07-01 07:00'],
  ])('give the Chatham Islands’ wall clock in %s', (_season, instant, expected) => {
    expect(getWallClock(new Date(instant), 'Pacific/Chatham')).toBe(expected);
  });
});

describe('addDaysToDate', () => {
  it.each([
    ['a year boundary', '2026-12-31', 1, '2027-01-01'],
    ['a leap day', '2028-03-01', -2, '2028-02-28'],
    ['the device’s 25-hour day', '2027-11-07', 1, '2027-11-08'],
  ])('crosses %s', (_description, date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });
});

describe('getDatesInRange', () => {
  it('includes both bounds', () => {
    expect(getDatesInRange('2027-03-13', '2027-03-15')).toEqual([
      '2027-03-13',
      '2027-03-14',
      '2027-03-15',
    ]);
  });

  it('is empty when endDate is before startDate', () => {
    expect(getDatesInRange('2027-02-09', '2027-02-04')).toEqual([]);
  });
});

describe('getWeekday', () => {
  it('numbers Monday 1 and Sunday 7', () => {
    expect(['2027-02-08', '2027-02-14'].map(getWeekday)).toEqual([1, 7]);
  });
});

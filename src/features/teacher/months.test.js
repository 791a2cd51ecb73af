import { getMonthStart, getMonthWeeks } from './months';

describe('getMonthStart', () => {
  it('does not skip a month that is shorter than the given day', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
  });
});

describe('getMonthWeeks', () => {
  it('pads the first week of a month that starts on a Sunday', () => {
    expect(getMonthWeeks('2027-08-01')[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
  });

  it.each([
    ['2027-02-01', 28],
    ['2028-02-01', 29],
    ['2027-03-01', 31],
    ['2027-08-01', 31],
  ])('gives the month of %s its %i dates', (monthStart, expectedCount) => {
    expect(getMonthWeeks(monthStart).flat().filter(Boolean)).toHaveLength(expectedCount);
  });
});

import { clampRange, getPresetRanges } from './hoursRanges';

it.each([
  ['thisWeek', '2027-02-01', '2027-02-01', '2027-02-07'],
  ['thisWeek', '2027-02-07', '2027-02-01', '2027-02-07'],
  ['lastWeek', '2027-01-05', '2026-12-28', '2027-01-03'],
  ['lastFortnight', '2027-02-04', '2027-01-18', '2027-01-31'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
])('%s on %s runs from %s to %s', (rangeName, today, startDate, endDate) => {
  expect(getPresetRanges(today)[rangeName]).toEqual({ startDate, endDate });
});

it.each([
  ['keeps a valid endDate', '2027-02-01', '2027-02-07'],
  ['raises endDate to startDate', '2027-03-01', '2027-03-01'],
  ['limits a range to 366 days', '2025-01-01', '2026-01-01'],
])('clampRange %s', (_behaviour, startDate, expectedEndDate) => {
  expect(clampRange({ startDate, endDate: '2027-02-07' }).endDate).toBe(expectedEndDate);
});

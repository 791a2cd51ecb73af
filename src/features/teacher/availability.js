import { addDaysToDate, getWeekday } from '../../common/utils/dates';

const findOverride = ({ overrides }, date) => overrides.find((override) => override.date === date);

const isUsualDay = ({ availableDays }, date) => availableDays.includes(getWeekday(date));

export const isAvailableOn = (availability, date) =>
  findOverride(availability, date)?.available ?? isUsualDay(availability, date);

/** Returns outOfRange, booked, available, away (by an override) or unavailable (by the pattern). */
export const getDateStatus = (availability, date) => {
  if (date < availability.today || date > availability.lastEditableDate) return 'outOfRange';
  if (availability.bookedDates.includes(date)) return 'booked';
  if (isAvailableOn(availability, date)) return 'available';
  return findOverride(availability, date) ? 'away' : 'unavailable';
};

/** The override that inverts `date`. It clears the date when the weekly pattern gives that result. */
export const createToggleOverride = (availability, date) => {
  const available = !isAvailableOn(availability, date);

  return { date, available: available === isUsualDay(availability, date) ? null : available };
};

/** Applies `changes` in order. A change whose `available` is null removes its date. */
export const mergeOverrides = (overrides, changes) => {
  const overridesByDate = new Map(
    [...overrides, ...changes].map((override) => [override.date, override]),
  );

  return [...overridesByDate.values()].filter(({ available }) => available !== null);
};

/** Groups consecutive away dates into ascending `{ startDate, endDate }` ranges. */
export const getAwayRanges = ({ overrides, today }) => {
  const awayDates = overrides
    .filter(({ date, available }) => !available && date >= today)
    .map(({ date }) => date)
    .sort();
  const ranges = [];

  for (const date of awayDates) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endDate === addDaysToDate(date, -1)) lastRange.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges;
};

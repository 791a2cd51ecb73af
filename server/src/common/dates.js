import { TZDate, tzOffset } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

// A `date` is a YYYY-MM-DD string, a `time` is an HH:mm string, and an `instant` is a Date.

export const DEFAULT_TIME_ZONE = 'Pacific/Auckland';

/** The Chatham Islands are the only part of the service area east of the antimeridian. */
export const getTimeZone = (point) => (point.lng < 0 ? 'Pacific/Chatham' : DEFAULT_TIME_ZONE);

const formatUtcDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

const getWallClockTimestamp = (instant, timeZone) =>
  instant.getTime() + tzOffset(timeZone, instant) * millisecondsInMinute;

export const getZonedDate = (instant, timeZone = DEFAULT_TIME_ZONE) =>
  formatUtcDate(getWallClockTimestamp(instant, timeZone));

export const getZonedTime = (instant, timeZone) =>
  new Date(getWallClockTimestamp(instant, timeZone)).toISOString().slice(11, 16);

export function getInstant(date, time, timeZone = DEFAULT_TIME_ZONE) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

export const addDaysToDate = (date, dayCount) =>
  formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);

export const addYearsToDate = (date, yearCount) =>
  formatUtcDate(addYears(new TZDate(Date.parse(date), 'UTC'), yearCount).getTime());

/** Counts both `startDate` and `endDate`. */
export const countDays = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay + 1;

export const listDates = (startDate, endDate) =>
  Array.from({ length: countDays(startDate, endDate) }, (_, index) =>
    addDaysToDate(startDate, index),
  );

/** Returns 1 for Monday to 7 for Sunday. */
export const getWeekday = (date) => new Date(date).getUTCDay() || 7;

export const countMinutes = (periods) =>
  Math.round(
    periods.reduce((total, { startsAt, endsAt }) => total + (endsAt - startsAt), 0) /
      millisecondsInMinute,
  );

/** Returns, for example, "Thu 4 Feb". Noon exists on every date in the process's time zone. */
export const formatDate = (date) => format(new Date(`${date}T12:00`), 'EEE d MMM');

/** Returns, for example, "7:30 am". */
export function formatTime(time) {
  const [hours, minutes] = time.split(':');
  return `${Number(hours) % 12 || 12}:${minutes} ${Number(hours) < 12 ? 'am' : 'pm'}`;
}

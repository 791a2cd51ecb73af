import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { getUtcOffset } from './utcOffset';

// A `date` is `YYYY-MM-DD` and a `time` is `HH:mm`: wall-clock values that compare as strings.
// An `instant` is a Date, epoch milliseconds or an ISO 8601 timestamp.

const DEFAULT_TIME_ZONE = 'Pacific/Auckland';

// Shifts the instant and reads it as UTC, so the device's time zone has no effect.
const getZonedTimestamp = (instant, timeZone = DEFAULT_TIME_ZONE) =>
  addMinutes(instant, getUtcOffset(new Date(instant), timeZone)).toISOString();

export const getZonedDate = (instant, timeZone) =>
  getZonedTimestamp(instant, timeZone).slice(0, 10);

export const getZonedTime = (instant, timeZone) =>
  getZonedTimestamp(instant, timeZone).slice(11, 16);

export const addDaysToDate = (date, dayCount) =>
  format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');

/** Negative when `endDate` is before `startDate`. */
export const getDayDifference = (startDate, endDate) =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** Includes both bounds. Empty when `endDate` is before `startDate`. */
export const getDatesInRange = (startDate, endDate) =>
  Array.from({ length: getDayDifference(startDate, endDate) + 1 }, (_, index) =>
    addDaysToDate(startDate, index),
  );

/** 1 is Monday and 7 is Sunday. */
export const getWeekday = (date) => getISODay(parseISO(date));

export const clampDate = (date, minimumDate, maximumDate) => {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
};

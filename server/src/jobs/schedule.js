import { FieldError } from '../common/api-error.js';
import {
  addDaysToDate,
  addYearsToDate,
  countDays,
  getInstant,
  getTimeZone,
  getWeekday,
  getZonedDate,
  listDates,
} from '../common/dates.js';
import { getHolidayName } from './holidays.js';

const MAX_JOB_DAYS = 90;
const FRIDAY = 5;

const isBusinessDay = (region, date) => getWeekday(date) <= FRIDAY && !getHolidayName(region, date);

function assertValidDates({ startDate, endDate }, today) {
  if (startDate < today) {
    throw new FieldError(
      'startDate',
      `startDate ${startDate} is before ${today}`,
      'start_date_past',
    );
  }
  if (startDate > addYearsToDate(today, 1)) {
    throw new FieldError(
      'startDate',
      `startDate ${startDate} is over a year away`,
      'start_date_too_far',
    );
  }
  if (endDate < startDate) {
    throw new FieldError('endDate', `endDate ${endDate} is before startDate ${startDate}`);
  }
  if (countDays(startDate, endDate) > MAX_JOB_DAYS) {
    throw new FieldError(
      'endDate',
      `endDate ${endDate} makes the job over ${MAX_JOB_DAYS} days long`,
      'job_too_long',
    );
  }
}

/** Lists every date of the range, with whether a job covers it by default. */
export function listCalendarDays({ startDate, endDate }, organisation, now) {
  assertValidDates({ startDate, endDate }, getZonedDate(now, getTimeZone(organisation)));
  return listDates(startDate, endDate).map((date) => ({
    date,
    holidayName: getHolidayName(organisation.region, date),
    isWorkDate: date === startDate || date === endDate || isBusinessDay(organisation.region, date),
  }));
}

function resolveWorkDates(schedule, organisation, now) {
  const { startDate, endDate, workDates } = schedule;
  const days = listCalendarDays(schedule, organisation, now);
  const outsideDate = workDates?.find((date) => date < startDate || date > endDate);
  if (outsideDate) {
    throw new FieldError('workDates', `${outsideDate} is not from startDate to endDate`);
  }
  return workDates ?? days.filter(({ isWorkDate }) => isWorkDate).map(({ date }) => date);
}

/** Validates a requested schedule and returns its shifts that have not ended. */
export function buildShifts(schedule, organisation, now) {
  const { dailyStart, dailyEnd } = schedule;
  if (dailyEnd <= dailyStart) {
    throw new FieldError('dailyEnd', `dailyEnd ${dailyEnd} is not after dailyStart ${dailyStart}`);
  }
  const timeZone = getTimeZone(organisation);
  const shifts = resolveWorkDates(schedule, organisation, now)
    .map((workDate) => ({
      workDate,
      startsAt: getInstant(workDate, dailyStart, timeZone),
      endsAt: getInstant(workDate, dailyEnd, timeZone),
    }))
    // The hour that daylight saving skips can leave a shift with no duration.
    .filter(({ startsAt, endsAt }) => endsAt > now && endsAt > startsAt);
  if (shifts.length === 0) {
    throw new FieldError(
      'dailyEnd',
      `Every shift ends before ${now.toISOString()}`,
      'no_shifts_left',
    );
  }
  return shifts;
}

/** Returns the first business day on which a shift ending at `dailyEnd` has not ended. */
export function findNextWorkDate(dailyEnd, organisation, now) {
  const timeZone = getTimeZone(organisation);
  let date = getZonedDate(now, timeZone);
  while (!isBusinessDay(organisation.region, date) || getInstant(date, dailyEnd, timeZone) <= now) {
    date = addDaysToDate(date, 1);
  }
  return date;
}

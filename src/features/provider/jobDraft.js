import { addDaysToDate, getDatesInRange, getWeekday } from '../../common/utils/dates';
import { formatMoney } from '../../common/utils/formatters';
import { getDefaultAgeGroup } from './ageGroups';
import { parseHourlyRate } from './hourlyRate';

// A `clock` is `{ date, time }`: a wall-clock reading in the organisation's time zone.

const FRIDAY = 5;

/** By organisation type. Used until the server's defaults have loaded once. */
export const OFFLINE_DEFAULTS = {
  ece: { dailyStart: '08:00', dailyEnd: '16:00', sector: 'ece', qualifiedRequired: false },
  school: { dailyStart: '08:30', dailyEnd: '15:00', sector: 'primary', qualifiedRequired: true },
};

export const isWeekday = (date) => getWeekday(date) <= FRIDAY;

export const hasShiftEnded = (date, dailyEnd, clock) =>
  date < clock.date || (date === clock.date && dailyEnd <= clock.time);

// `defaultDate` skips holidays, but it can come from an old cache.
const findNextWorkDate = (defaultDate, dailyEnd, clock) =>
  [defaultDate ?? clock.date, ...getDatesInRange(clock.date, addDaysToDate(clock.date, 3))].find(
    (date) => isWeekday(date) && !hasShiftEnded(date, dailyEnd, clock),
  );

// A shift that had already ended when it was chosen is a validation error, not a stale date.
const hasStaleDates = ({ startDate, endDate, dailyEnd, scheduleEditedAt }, clock) =>
  startDate < clock.date ||
  (hasShiftEnded(endDate, dailyEnd, clock) && !hasShiftEnded(endDate, dailyEnd, scheduleEditedAt));

const resolveDates = (draft, nextWorkDate, clock) => {
  const nextShift = { startDate: nextWorkDate, endDate: nextWorkDate };
  if (!draft?.startDate) return { ...nextShift, hasMovedDates: false };

  const { startDate, endDate, dailyEnd, dayOverrides } = draft;
  if (!hasStaleDates(draft, clock)) return { startDate, endDate, hasMovedDates: false };
  if (hasShiftEnded(endDate, dailyEnd, clock)) return { ...nextShift, hasMovedDates: true };

  const firstRemainingDate = getDatesInRange(clock.date, endDate).find(
    (date) => dayOverrides[date] ?? (date >= nextWorkDate && isWeekday(date)),
  );
  return { startDate: firstRemainingDate ?? endDate, endDate, hasMovedDates: true };
};

/** The form values that a job, or the server's defaults, pass on to a new job. */
export const getReusableValues = (job) => ({
  dailyStart: job.dailyStart,
  dailyEnd: job.dailyEnd,
  sector: job.sector,
  ageGroup: job.ageGroup ?? getDefaultAgeGroup(job.sector),
  qualifiedRequired: job.qualifiedRequired,
  hourlyRate: job.hourlyRateCents ? formatMoney(job.hourlyRateCents) : '',
  notes: job.notes ?? '',
  autoConfirm: job.autoConfirm ?? false,
});

/** Completes `draft` from `defaults`, and moves dates that have passed since they were chosen. */
export const resolveJobValues = (draft, defaults, clock) => {
  const values = { ...getReusableValues(defaults), dayOverrides: {}, ...draft };
  const nextWorkDate = findNextWorkDate(defaults.startDate, values.dailyEnd, clock);

  return { ...values, ...resolveDates(draft, nextWorkDate, clock) };
};

/** Lists every date of the job. Holidays are unknown while `calendarDays` is undefined. */
export const listJobDays = ({ startDate, endDate, dayOverrides }, calendarDays) =>
  getDatesInRange(startDate, endDate).map((date, index) => {
    const { isWorkDate = isWeekday(date), holidayName = null } = calendarDays?.[index] ?? {};
    const isBoundary = date === startDate || date === endDate;

    return { date, holidayName, isWorkDate: isBoundary || (dayOverrides[date] ?? isWorkDate) };
  });

export const getWorkDates = (days) => days.filter((day) => day.isWorkDate).map((day) => day.date);

/** Returns the schedule changes that toggle `date`. Removing a boundary date shortens the range. */
export const toggleWorkDate = ({ startDate, endDate, dayOverrides }, workDates, date) => {
  if (date === startDate) return { startDate: workDates[1] };
  if (date === endDate) return { endDate: workDates.at(-2) };

  return { dayOverrides: { ...dayOverrides, [date]: !workDates.includes(date) } };
};

/** The weekdays covered between the first and last days, which are themselves always covered. */
export const getWorkWeekdays = (days) => [
  ...new Set(getWorkDates(days.slice(1, -1)).map(getWeekday)),
];

/** Returns the schedule changes that cover `weekdays`. An added weekday still omits holidays. */
export const selectWorkWeekdays = ({ dayOverrides }, days, weekdays) => {
  const currentWeekdays = getWorkWeekdays(days);
  const changedOverrides = days.flatMap(({ date, holidayName }) => {
    const isSelected = weekdays.includes(getWeekday(date));
    const wasSelected = currentWeekdays.includes(getWeekday(date));

    return isSelected === wasSelected ? [] : [[date, isSelected && !holidayName]];
  });

  return { dayOverrides: { ...dayOverrides, ...Object.fromEntries(changedOverrides) } };
};

export const createPreviewRequest = (values, days) => ({
  startDate: values.startDate,
  endDate: values.endDate,
  // With null the server leaves out holidays, whether or not the calendar has loaded.
  workDates: days.some(({ date }) => date in values.dayOverrides) ? getWorkDates(days) : null,
  dailyStart: values.dailyStart,
  dailyEnd: values.dailyEnd,
  sector: values.sector,
  qualifiedRequired: values.qualifiedRequired,
});

export const createJobRequest = (values, days) => ({
  ...createPreviewRequest(values, days),
  ageGroup: values.ageGroup.trim(),
  notes: values.notes.trim(),
  autoConfirm: values.autoConfirm,
  hourlyRateCents: parseHourlyRate(values.hourlyRate),
});

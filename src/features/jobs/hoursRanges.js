import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, clampDate, getWeekday } from '../../common/utils/dates';

// The longest range that GET /hours accepts.
const MAX_RANGE_DAYS = 366;

const createRange = (startDate, dayCount) => ({
  startDate,
  endDate: addDaysToDate(startDate, dayCount - 1),
});

/** Weeks run from Monday to Sunday. The last fortnight is the two whole weeks before this one. */
export const getPresetRanges = (today) => {
  const monday = addDaysToDate(today, 1 - getWeekday(today));

  return {
    thisWeek: createRange(monday, 7),
    lastWeek: createRange(addDaysToDate(monday, -7), 7),
    lastFortnight: createRange(addDaysToDate(monday, -14), 14),
    thisMonth: createRange(`${today.slice(0, 7)}-01`, getDaysInMonth(parseISO(today))),
  };
};

export const getLatestEndDate = (startDate) => createRange(startDate, MAX_RANGE_DAYS).endDate;

/** Moves `endDate` no further than is needed to make the range valid. */
export const clampRange = ({ startDate, endDate }) => ({
  startDate,
  endDate: clampDate(endDate, startDate, getLatestEndDate(startDate)),
});

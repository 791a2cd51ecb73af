import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate, getWeekday } from '../../common/utils/dates';

/** The first date of the month that is `monthOffset` months after that of `date`. */
export const getMonthStart = (date, monthOffset = 0) =>
  format(addMonths(parseISO(date), monthOffset), 'yyyy-MM-01');

/** Rows of seven dates from Monday to Sunday, with null for each date of another month. */
export const getMonthWeeks = (monthStart) => {
  const firstMonday = addDaysToDate(monthStart, 1 - getWeekday(monthStart));
  const weekCount = getWeeksInMonth(parseISO(monthStart), { weekStartsOn: 1 });

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: daysInWeek }, (_day, dayIndex) => {
      const date = addDaysToDate(firstMonday, weekIndex * daysInWeek + dayIndex);
      return getMonthStart(date) === monthStart ? date : null;
    }),
  );
};

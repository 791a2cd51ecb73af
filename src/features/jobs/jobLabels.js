import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import {
  formatDate,
  formatDateList,
  formatHours,
  formatMoney,
  formatRelativeDate,
  formatTimeRange,
} from '../../common/utils/formatters';
import i18n from '../../i18n';

/** "Grey Lynn · 1.2 km". Falsy `parts` are omitted. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const SECTORS = ['ece', 'primary', 'secondary'];

/** "Early childhood" */
export const formatSector = (sector) => i18n.t(`jobs.sectors.${sector}`);

/** "Early childhood · Qualified" */
export const formatRequirements = ({ sector, qualifiedRequired }) =>
  joinDetails(formatSector(sector), qualifiedRequired && i18n.t('jobs.qualified'));

/** "$36 an hour", or null when `hourlyRateCents` is null. */
export const formatRate = (hourlyRateCents) =>
  hourlyRateCents === null ? null : i18n.t('jobs.rate', { amount: formatMoney(hourlyRateCents) });

/** "7:30 am – 3:30 pm", followed by "· 3 days" for several `workDates`. */
export const formatSchedule = ({ dailyStart, dailyEnd, workDates }) =>
  joinDetails(
    formatTimeRange(dailyStart, dailyEnd),
    workDates.length > 1 && i18n.t('common.units.days', { count: workDates.length }),
  );

/** "Today, Thu 4 Feb", "Tue 9 Feb" or "Thu 4, Fri 5 and Tue 9 Feb" */
export const formatWorkDates = (workDates, today) => {
  if (workDates.length !== 1) return formatDateList(workDates);

  const date = formatDate(workDates[0]);
  const relativeDate = formatRelativeDate(workDates[0], today);

  return relativeDate === date
    ? date
    : i18n.t('jobs.dayWithDetail', { day: relativeDate, detail: date });
};

/** The total length of `shifts`, as "16 hours". */
export const formatShiftHours = (shifts) =>
  formatHours(
    shifts.reduce(
      (totalMinutes, { startsAt, endsAt }) =>
        totalMinutes + differenceInMinutes(endsAt, startsAt, { roundingMethod: 'round' }),
      0,
    ),
  );

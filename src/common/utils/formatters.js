import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';

import i18n from '../../i18n';
import { getDayDifference } from './dates';

// No time zone changes its offset on this date, so every time of day exists on it.
const REFERENCE_DATE = '2024-01-10';
export const MAX_LISTED_DATE_COUNT = 4;
const MAX_BADGE_COUNT = 99;
const RELATIVE_DATE_KEYS = new Map([
  [-1, 'common.dates.yesterday'],
  [0, 'common.dates.today'],
  [1, 'common.dates.tomorrow'],
]);
const NATIONAL_PHONE_PATTERNS = [
  /^(0[589]0[08])(\d{3})(\d{3,4})$/,
  /^(02\d)(\d{4})(\d{4,5})$/,
  /^(02\d)(\d{3})(\d{3,4})$/,
  /^(0\d)(\d{3})(\d{4})$/,
];
// A letter with its combining marks. Modifier letters, such as the Tongan ʻ, are not initials.
const INITIAL_PATTERN = /[\p{Lu}\p{Ll}\p{Lo}]\p{M}*/u;

const formatRange = (start, end) => i18n.t('common.dates.range', { start, end });

/** "Thu 4 Feb", or the given date-fns `pattern`. */
export const formatDate = (date, { pattern = 'EEE d MMM' } = {}) => format(parseISO(date), pattern);

/** "12 Aug 2026" */
export const formatDateWithYear = (date) => formatDate(date, { pattern: 'd MMM yyyy' });

/** "Monday 8 February" */
export const formatLongDate = (date) => formatDate(date, { pattern: 'EEEE d MMMM' });

/** "Yesterday", "Today", "Tomorrow" or "Thu 4 Feb" */
export const formatRelativeDate = (date, today) => {
  const key = RELATIVE_DATE_KEYS.get(getDayDifference(today, date));

  return key ? i18n.t(key) : formatDate(date);
};

/** "Mon" for `weekday` 1, or the given date-fns `pattern`. */
export const formatWeekday = (weekday, { pattern = 'EEE' } = {}) =>
  format(setISODay(parseISO(REFERENCE_DATE), weekday), pattern);

// Omits the month when `nextDate` states the same one.
const formatDateInSequence = (date, nextDate) =>
  date.slice(0, 7) === nextDate?.slice(0, 7)
    ? formatDate(date, { pattern: 'EEE d' })
    : formatDate(date);

/** "Thu 4 – Tue 9 Feb" */
export const formatDateRange = (startDate, endDate) =>
  startDate === endDate
    ? formatDate(startDate)
    : formatRange(formatDateInSequence(startDate, endDate), formatDate(endDate));

/** "Thu 4, Fri 5 and Tue 9 Feb", or "Thu 4 – Fri 12 Feb (6 days)". `dates` is ascending. */
export const formatDateList = (dates) => {
  if (dates.length > MAX_LISTED_DATE_COUNT) {
    const range = formatDateRange(dates[0], dates.at(-1));
    return i18n.t('common.dates.rangeWithCount', { range, count: dates.length });
  }

  const labels = dates.map((date, index) => formatDateInSequence(date, dates[index + 1]));
  if (labels.length < 2) return labels.join('');

  return i18n.t('common.dates.list', {
    leading: labels.slice(0, -1).join(', '),
    last: labels.at(-1),
  });
};

/** "7:30 am" */
export const formatTime = (time) => format(parseISO(`${REFERENCE_DATE}T${time}`), 'h:mm aaa');

/** "7:30 am – 3:30 pm" */
export const formatTimeRange = (startTime, endTime) =>
  formatRange(formatTime(startTime), formatTime(endTime));

/** The largest whole unit only: "3 min", "5 h" or "2 days". */
export const formatShortDuration = (totalMinutes) => {
  if (totalMinutes >= minutesInDay) {
    return i18n.t('common.units.days', { count: Math.floor(totalMinutes / minutesInDay) });
  }
  if (totalMinutes >= minutesInHour) {
    return i18n.t('common.units.hoursShort', { hours: Math.floor(totalMinutes / minutesInHour) });
  }
  return i18n.t('common.units.minutes', { minutes: Math.max(0, Math.floor(totalMinutes)) });
};

/** "45 min", "1 h 12 min", "2 h" or "3 days" */
export const formatDuration = (totalMinutes) => {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = Math.floor(totalMinutes % minutesInHour);

  return hours > 0 && minutes > 0 && totalMinutes < minutesInDay
    ? i18n.t('common.units.hoursAndMinutes', { hours, minutes })
    : formatShortDuration(totalMinutes);
};

/** "Just now", "3 min ago", "5 h ago" or "2 days ago" */
export const formatRelativeTime = (instant, currentTime) => {
  const elapsedMinutes = differenceInMinutes(currentTime, instant);

  return elapsedMinutes < 1
    ? i18n.t('common.dates.justNow')
    : i18n.t('common.dates.elapsed', { duration: formatShortDuration(elapsedMinutes) });
};

/** "1 hour" or "14.5 hours" */
export const formatHours = (totalMinutes) =>
  i18n.t('common.units.hours', { count: Number((totalMinutes / minutesInHour).toFixed(2)) });

/** "7" or "99+" */
export const formatBadgeCount = (count) =>
  count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);

/** "1.2 km" */
export const formatDistance = (distanceKm) =>
  i18n.t('common.units.kilometres', { distance: distanceKm.toFixed(1) });

/** "$36" or "$36.50" */
export const formatMoney = (cents) => {
  const minimumFractionDigits = cents % 100 === 0 ? 0 : 2;

  return `$${(cents / 100).toLocaleString('en-NZ', { minimumFractionDigits, maximumFractionDigits: 2 })}`;
};

/** "021 123 4567" for "+64211234567". A number outside New Zealand is returned unchanged. */
export const formatPhone = (phone) => {
  const nationalNumber = phone.replace(/^\+64/, '0');
  const pattern = NATIONAL_PHONE_PATTERNS.find((candidate) => candidate.test(nationalNumber));

  return pattern ? nationalNumber.replace(pattern, '$1 $2 $3') : nationalNumber;
};

/** "MP" for "Mere Te Paki" */
export const formatInitials = (name) => {
  const letters = name.split(/\s+/).flatMap((word) => word.match(INITIAL_PATTERN) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;

  return initials.join('').toUpperCase();
};

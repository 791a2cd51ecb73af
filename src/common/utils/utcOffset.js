import { millisecondsInDay, millisecondsInHour, minutesInHour } from 'date-fns/constants';

// Hermes delegates Intl's time zones to each platform, and their offset formats differ in ways that
// make the time zone libraries return NaN. Both of New Zealand's zones follow this one rule, which
// has applied since September 2007. A test compares it with Node's time zone database.

const STANDARD_OFFSET_MINUTES = {
  'Pacific/Auckland': 12 * minutesInHour,
  'Pacific/Chatham': 12 * minutesInHour + 45,
};

// Both zones change at 2 am New Zealand Standard Time, 10 hours before that Sunday starts in UTC.
const TRANSITION_OFFSET_MS = -10 * millisecondsInHour;

/** The epoch milliseconds of the transition on the last Sunday on or before `latestDate`. */
const getTransitionTime = (latestDate) => {
  const utcMidnight = new Date(`${latestDate}T00:00:00Z`);
  return utcMidnight.getTime() - utcMidnight.getUTCDay() * millisecondsInDay + TRANSITION_OFFSET_MS;
};

/** Standard time runs from the first Sunday of April to the last Sunday of September. */
const isStandardTime = (instant) => {
  const year = instant.getUTCFullYear();
  const time = instant.getTime();
  return time >= getTransitionTime(`${year}-04-07`) && time < getTransitionTime(`${year}-09-30`);
};

/** The minutes by which `timeZone` is ahead of UTC at the Date `instant`. */
export const getUtcOffset = (instant, timeZone) =>
  STANDARD_OFFSET_MINUTES[timeZone] + (isStandardTime(instant) ? 0 : minutesInHour);

import Holidays from 'date-holidays';

import { REGIONS } from '../localities/regions.js';

// Computing a year takes milliseconds. There are 17 regions and a few years in use.
const holidayNamesCache = new Map();

function computeHolidayNames(region, year) {
  const { isoCode } = REGIONS.find(({ name }) => name === region);
  const holidays = new Holidays('NZ', isoCode, { types: ['public'] }).getHolidays(year);
  return new Map(
    holidays.map(({ date, name }) => [
      date.slice(0, 10),
      name
        .replace(' (substitute day)', '')
        .replace('Provincial anniversary day', 'Anniversary Day'),
    ]),
  );
}

/** Returns the name of the national holiday or regional anniversary on `date`, or null. */
export function getHolidayName(region, date) {
  const year = Number(date.slice(0, 4));
  const cacheKey = `${region}:${year}`;
  if (!holidayNamesCache.has(cacheKey)) {
    holidayNamesCache.set(cacheKey, computeHolidayNames(region, year));
  }
  return holidayNamesCache.get(cacheKey).get(date) ?? null;
}

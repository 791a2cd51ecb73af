import * as fc from 'fast-check';

import { SECTORS } from '../../src/common/enums.js';
import { EARTH_RADIUS_KM } from '../../src/database/expressions.js';

const SITES = [
  { region: 'Auckland', lat: -36.86, lng: 174.736, utcOffset: '+13:00' },
  { region: 'Southland', lat: -46.9, lng: 168.13, utcOffset: '+13:00' },
  { region: 'Chatham Islands', lat: -43.95, lng: -176.56, utcOffset: '+13:45' },
];
// Friday to Tuesday, and a second Friday.
const DATES = ['2027-02-12', '2027-02-13', '2027-02-14', '2027-02-15', '2027-02-16', '2027-02-19'];
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const createBiasedArbitrary = (commonValue, rareArbitrary) =>
  fc.oneof({ arbitrary: fc.constant(commonValue), weight: 4 }, rareArbitrary);

const hoursArbitrary = fc.constantFrom(
  { dailyStart: '08:00', dailyEnd: '12:00' },
  { dailyStart: '12:00', dailyEnd: '15:00' },
  { dailyStart: '11:59', dailyEnd: '12:01' },
);

// The few fixed distances give ties, and the rest lie around the edge of the radius.
const areaArbitrary = fc
  .oneof(fc.constantFrom(10, 50), fc.integer({ min: 5, max: 50 }))
  .chain((radiusKm) =>
    fc.record({
      radiusKm: fc.constant(radiusKm),
      distanceMetres: fc.oneof(
        fc.constantFrom(0, 170, 420, 670, 920).map((permille) => radiusKm * permille),
        fc.constantFrom(-1, 0, 1).map((offset) => radiusKm * 1000 + offset),
        fc.integer({ min: 0, max: radiusKm * 1200 }),
      ),
      bearingDegrees: fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.nat(359)),
    }),
  );

const teacherArbitrary = fc.record({
  id: fc.uuid({ version: 4 }),
  status: createBiasedArbitrary(
    'verified',
    fc.constantFrom('pending', 'rejected', 'suspended', 'deleted'),
  ),
  qualified: fc.boolean(),
  sectors: createBiasedArbitrary(SECTORS, fc.subarray(SECTORS, { minLength: 1 })),
  area: areaArbitrary,
  availableDays: fc.oneof(fc.constant(WEEKDAYS), fc.subarray(WEEKDAYS)),
  overrides: fc.uniqueArray(
    fc.record({
      date: fc.constantFrom(...DATES),
      available: createBiasedArbitrary(true, fc.constant(false)),
    }),
    { selector: ({ date }) => date, maxLength: 4 },
  ),
  booking: fc.option(fc.record({ workDate: fc.constantFrom(...DATES), hours: hoursArbitrary }), {
    freq: 2,
  }),
  preference: createBiasedArbitrary(null, fc.constantFrom('blocked', 'favourite')),
  isBlockedElsewhere: fc.boolean(),
  priorEmployer: fc.constantFrom(null, 'owner', 'other'),
});

export const scenarioArbitrary = fc.record({
  site: fc.constantFrom(...SITES),
  sector: fc.constantFrom(...SECTORS),
  qualifiedRequired: createBiasedArbitrary(false, fc.constant(true)),
  workDates: fc.subarray(DATES, { minLength: 1, maxLength: 4 }),
  hours: hoursArbitrary,
  teachers: fc.uniqueArray(teacherArbitrary, {
    selector: ({ id }) => id,
    maxLength: 80,
    size: 'max',
  }),
});

function computeDestination(site, { distanceMetres, bearingDegrees }) {
  const { sin, cos, asin, atan2, PI } = Math;
  const angle = distanceMetres / 1000 / EARTH_RADIUS_KM;
  const bearing = (bearingDegrees * PI) / 180;
  const siteLat = (site.lat * PI) / 180;
  const lat = asin(sin(siteLat) * cos(angle) + cos(siteLat) * sin(angle) * cos(bearing));
  const lngOffset = atan2(
    sin(bearing) * sin(angle) * cos(siteLat),
    cos(angle) - sin(siteLat) * sin(lat),
  );
  return { lat: (lat * 180) / PI, lng: site.lng + (lngOffset * 180) / PI };
}

export const buildShift = ({ utcOffset }, { workDate, hours }) => ({
  workDate,
  startsAt: new Date(`${workDate}T${hours.dailyStart}${utcOffset}`),
  endsAt: new Date(`${workDate}T${hours.dailyEnd}${utcOffset}`),
});

/** Returns the argument of `matchTeachers`. */
export function buildReferenceInput({ site, teachers, workDates, hours, ...role }) {
  const listIds = (predicate) => teachers.filter(predicate).map(({ id }) => id);
  return {
    job: {
      ...role,
      point: site,
      shifts: workDates.map((workDate) => buildShift(site, { workDate, hours })),
    },
    teachers: teachers.map(({ id, status, area, qualified, sectors, availableDays }) => ({
      userId: id,
      isVerified: status === 'verified',
      qualified,
      sectors,
      availableDays,
      radiusKm: area.radiusKm,
      ...computeDestination(site, area),
      localityName: site.region,
      region: site.region,
    })),
    overrides: teachers.flatMap(({ id, overrides }) =>
      overrides.map((override) => ({ teacherId: id, ...override })),
    ),
    bookings: teachers
      .filter(({ booking }) => booking)
      .map(({ id, booking }) => ({ teacherId: id, ...buildShift(site, booking) })),
    blockedIds: listIds(({ preference }) => preference === 'blocked'),
    priorWorkIds: listIds(({ priorEmployer }) => priorEmployer === 'owner'),
  };
}

import { and, between, sql } from 'drizzle-orm';

import { getWeekday } from '../common/dates.js';
import { computeDistanceKm, EARTH_RADIUS_KM } from '../database/expressions.js';
import {
  availabilityOverrides,
  jobShifts,
  teacherPreferences,
  teacherProfiles,
} from '../database/tables/index.js';

// Conditions on a row of teacher_profiles. Each subquery is uncorrelated, so PostgreSQL hashes it
// once however many teachers it tests. `teacherIds` optionally narrows the subqueries to the
// teachers being asked about; it never changes a result.

export const MAX_RADIUS_KM = 50;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

const narrowTo = (teacherIds) =>
  teacherIds ? sql`teacher_id = any(${sql.param(teacherIds)})` : sql`true`;

/** Verified, and not blocked by the organisation. */
export const isInPool = (
  organisationId,
) => sql`(${teacherProfiles.isVerified} and ${teacherProfiles.userId} not in (
  select teacher_id from ${teacherPreferences}
  where organisation_id = ${organisationId} and preference = 'blocked'
))`;

/**
 * What a teacher needs in order to apply, accept or be confirmed, keyed by the error code for
 * lacking it. `periods` is a tstzmultirange of the job's open shifts.
 */
export const getBookingConditions = (
  { organisationId, sector, qualifiedRequired, periods },
  teacherIds,
) => ({
  teacher_unavailable: isInPool(organisationId),
  sector_mismatch: sql`${sector} = any(${teacherProfiles.sectors})`,
  qualification_required: sql`(${teacherProfiles.qualified} or not ${qualifiedRequired})`,
  overlapping_booking: sql`${teacherProfiles.userId} not in (
    select teacher_id from ${jobShifts} booked
    where teacher_id is not null and period && ${periods} and ${narrowTo(teacherIds)}
  )`,
});

export const isWithinRadius = (point) =>
  sql`${computeDistanceKm(teacherProfiles, point)} <= ${teacherProfiles.radiusKm}`;

/** A box around `point` that holds everyone who can be within their radius, for the index. */
export function isInBoundingBox({ lat, lng }) {
  const latitudeSpan = (MAX_RADIUS_KM + 1) / KM_PER_DEGREE;
  const longitudeSpan = latitudeSpan / Math.cos((lat * Math.PI) / 180);
  return and(
    between(teacherProfiles.lat, lat - latitudeSpan, lat + latitudeSpan),
    between(teacherProfiles.lng, lng - longitudeSpan, lng + longitudeSpan),
  );
}

/** A date's override wins over the weekly pattern, in both directions. */
function isAvailableOn(workDates, teacherIds) {
  const dates = sql`${sql.param(workDates)}::date[]`;
  const weekdays = [...new Set(workDates.map(getWeekday))];
  const selectOverridden = (available) => sql`(
    select teacher_id from ${availabilityOverrides}
    where date = any(${dates}) and available = ${available} and ${narrowTo(teacherIds)}
  )`;
  const hasUncoveredDate = sql`exists (
    select from unnest(${dates}) work_date
    where extract(isodow from work_date) <> all(${teacherProfiles.availableDays})
      and not exists (
        select from ${availabilityOverrides}
        where teacher_id = ${teacherProfiles.userId} and date = work_date and available
      )
  )`;
  return sql`(${teacherProfiles.userId} not in ${selectOverridden(false)} and (
    ${teacherProfiles.availableDays} @> ${sql.param(weekdays)}::int[]
    or (${teacherProfiles.userId} in ${selectOverridden(true)} and not ${hasUncoveredDate})
  ))`;
}

function convertToMultirange(shifts) {
  const ranges = shifts.map(
    ({ startsAt, endsAt }) => `[${startsAt.toISOString()},${endsAt.toISOString()})`,
  );
  return sql`${`{${ranges.join(',')}}`}::tstzmultirange`;
}

/**
 * Who is matched, notified and can be invited.
 *
 * @typedef {object} Criteria
 * @property {string} organisationId
 * @property {{ lat: number, lng: number }} point
 * @property {string} sector
 * @property {boolean} qualifiedRequired
 * @property {{ workDate: string, startsAt: Date, endsAt: Date }[]} shifts The open shifts.
 *
 * @param {Criteria} criteria
 */
export function isEligible(criteria, teacherIds) {
  const { point, shifts } = criteria;
  const bookingConditions = getBookingConditions(
    { ...criteria, periods: convertToMultirange(shifts) },
    teacherIds,
  );
  return and(
    isInBoundingBox(point),
    isWithinRadius(point),
    isAvailableOn(
      shifts.map(({ workDate }) => workDate),
      teacherIds,
    ),
    ...Object.values(bookingConditions),
  );
}

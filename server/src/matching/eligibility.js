import { and, sql } from 'drizzle-orm';

import { getWeekday } from '../common/dates.js';
import { computeDistanceKm } from '../database/expressions.js';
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
// The longest day. It gives the index scan over bookings an upper bound.
const MAX_SHIFT_LENGTH = '25 hours';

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
 * lacking it. `openShifts` is a table expression of start and end times.
 */
export const getBookingConditions = (
  { organisationId, sector, qualifiedRequired, openShifts },
  teacherIds,
) => ({
  teacher_unavailable: isInPool(organisationId),
  sector_mismatch: sql`${sector} = any(${teacherProfiles.sectors})`,
  qualification_required: sql`(${teacherProfiles.qualified} or not ${qualifiedRequired})`,
  overlapping_booking: sql`${teacherProfiles.userId} not in (
    select teacher_id from ${openShifts} needed(starts_at, ends_at)
    join ${jobShifts} booked on booked.ends_at > needed.starts_at and booked.starts_at < needed.ends_at
      and booked.ends_at < needed.ends_at + ${MAX_SHIFT_LENGTH}::interval
    where teacher_id is not null and ${narrowTo(teacherIds)}
  )`,
});

export const isWithinRadius = (point) =>
  sql`${computeDistanceKm(teacherProfiles, point)} <= ${teacherProfiles.radiusKm}`;

/** Implied by `isWithinRadius`, but can use an index. */
export const isInTravelArea = ({ lat, lng }) =>
  sql`${teacherProfiles.travelArea} && box(point(${lng}, ${lat}))`;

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

const convertToTable = (shifts) => sql`unnest(
  ${sql.param(shifts.map(({ startsAt }) => startsAt))}::timestamptz[],
  ${sql.param(shifts.map(({ endsAt }) => endsAt))}::timestamptz[]
)`;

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
    { ...criteria, openShifts: convertToTable(shifts) },
    teacherIds,
  );
  return and(
    isInTravelArea(point),
    isWithinRadius(point),
    isAvailableOn(
      shifts.map(({ workDate }) => workDate),
      teacherIds,
    ),
    ...Object.values(bookingConditions),
  );
}

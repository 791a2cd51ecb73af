import { sql } from 'drizzle-orm';

import {
  applications,
  jobs,
  jobShifts,
  shortlistEntries,
  teacherPreferences,
} from './tables/index.js';

// SQL fragments that several repositories share. An operand is a value, a column or a fragment.

export const EARTH_RADIUS_KM = 6371;

/** Binds `values` as one array parameter, however many there are. */
export const isAnyOf = (column, values) => sql`${column} = any(${sql.param(values)})`;

/** The haversine distance between two `{lat, lng}` operands, to the nearest metre. */
export const computeDistanceKm = (from, to) => sql`(round(
  ${2 * EARTH_RADIUS_KM * 1000} * asin(sqrt(
    sin(radians(${from.lat} - ${to.lat}) / 2) ^ 2
    + cos(radians(${from.lat})) * cos(radians(${to.lat}))
      * sin(radians(${from.lng} - ${to.lng}) / 2) ^ 2
  ))
) / 1000)`;

/** The name of a row of `users` (or an alias of it), or the placeholder for a deleted user. */
export const getVisibleName = (user) => sql`(case
  when ${user.status} <> 'deleted' then ${user.displayName}
  when ${user.role} = 'teacher' then 'Former reliever'
  else 'Former member'
end)`;

/** Whether the row of `job_shifts` is unassigned and unfinished. */
export const isOpenShift = (now) =>
  sql`(${jobShifts.teacherId} is null and ${jobShifts.endsAt} > ${now})`;

/** Whether the organisation of the row of `jobs` has blocked the teacher. */
export const isBlocked = (teacherId) => sql`exists (
  select from ${teacherPreferences} block
  where block.organisation_id = ${jobs.organisationId}
    and block.teacher_id = ${teacherId}
    and block.preference = 'blocked'
)`;

/** Whether a block hides the row of `jobs` and the teacher from each other. It hides no booking. */
export const isHiddenByBlock = (teacherId) => sql`(${isBlocked(teacherId)} and not exists (
  select from ${applications} booking
  where booking.job_id = ${jobs.id}
    and booking.teacher_id = ${teacherId}
    and booking.confirmed_at is not null
))`;

/** Whether the organisation has been shown the teacher, on a shortlist or as an applicant. */
export const isKnownToOrganisation = (teacherId, organisationId) => sql`(exists (
  select from ${jobs} job
  where job.organisation_id = ${organisationId} and job.id in (
    select job_id from ${shortlistEntries} where teacher_id = ${teacherId}
    union all
    select job_id from ${applications} where teacher_id = ${teacherId}
  )
) or exists (
  select from ${teacherPreferences}
  where organisation_id = ${organisationId} and teacher_id = ${teacherId}
))`;

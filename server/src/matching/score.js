import { sql } from 'drizzle-orm';

import { computeDistanceKm } from '../database/expressions.js';
import { teacherProfiles } from '../database/tables/index.js';
import { selectWorkedShifts } from '../teachers/teachers.repository.js';

export const MAX_POINTS = { distance: 40, availability: 30, priorWork: 20, qualification: 10 };

/** The four parts of an eligible teacher's score, as expressions on a row of teacher_profiles. */
export function getScoreParts({ organisationId, point }, now) {
  const distanceKm = computeDistanceKm(teacherProfiles, point);
  const hasPriorWork = sql`${teacherProfiles.userId} in (
    select teacher_id from ${selectWorkedShifts(organisationId, now)} worked
  )`;
  return {
    distance: sql`${MAX_POINTS.distance} * (1 - ${distanceKm} / ${teacherProfiles.radiusKm})`,
    // Eligibility requires availability on every work date, so the fit is always 1.
    availability: sql`${MAX_POINTS.availability}::int`,
    priorWork: sql`${MAX_POINTS.priorWork} * (${hasPriorWork})::int`,
    qualification: sql`${MAX_POINTS.qualification} * ${teacherProfiles.qualified}::int`,
  };
}

import { sql } from 'drizzle-orm';

import { selectWorkedShifts } from '../teachers/teachers.repository.js';

export const MAX_POINTS = { distance: 40, availability: 30, priorWork: 20, qualification: 10 };

/** The four parts of the score, as expressions on the given columns of an eligible teacher. */
export function getScoreParts({ teacherId, distanceKm, radiusKm, qualified }, organisationId, now) {
  const hasPriorWork = sql`${teacherId} in (
    select teacher_id from ${selectWorkedShifts(organisationId, now)} worked
  )`;
  return {
    distance: sql`${MAX_POINTS.distance} * (1 - ${distanceKm} / ${radiusKm})`,
    // Eligibility requires availability on every work date, so the fit is always 1.
    availability: sql`${MAX_POINTS.availability}::int`,
    priorWork: sql`${MAX_POINTS.priorWork} * (${hasPriorWork})::int`,
    qualification: sql`${MAX_POINTS.qualification} * ${qualified}::int`,
  };
}

/** Rounds away floating-point noise, so that equal scores tie. Unequal ones differ by over 1e-5. */
export const sumScoreParts = (scoreParts) =>
  sql`round((${sql.join(Object.values(scoreParts), sql` + `)}) * 1e6) / 1e6`;

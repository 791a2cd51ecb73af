import { and, eq, gt, not, or, sql } from 'drizzle-orm';

import { isBlocked, isHiddenByBlock } from '../database/expressions.js';
import { applications, jobs, notifications, organisations } from '../database/tables/index.js';
import { isWithinRadius } from '../matching/eligibility.js';

// Conditions on a row of jobs, joined to its organisation and to the caller's teacher profile.

const isOpen = (now) => and(eq(jobs.state, 'open'), gt(jobs.endsAt, now));

const hasApplication = (teacherId) =>
  sql`${jobs.id} in (select job_id from ${applications} where teacher_id = ${teacherId})`;

const wasNotified = (teacherId) => sql`exists (
  select from ${notifications} where job_id = ${jobs.id} and user_id = ${teacherId} and kind = 'new_job'
)`;

export const isListedForTeacher = (teacherId, now) =>
  and(
    isOpen(now),
    or(isWithinRadius(organisations), hasApplication(teacherId)),
    not(isBlocked(teacherId)),
  );

/** A job that a teacher was notified of stays readable, so the alert opens and says what happened. */
export function isReadableBy(account, now) {
  if (account.role === 'provider_admin') {
    return eq(jobs.organisationId, account.organisationId);
  }
  return and(
    or(
      and(isOpen(now), isWithinRadius(organisations)),
      hasApplication(account.id),
      wasNotified(account.id),
    ),
    not(isHiddenByBlock(account.id)),
  );
}

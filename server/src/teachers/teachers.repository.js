import { and, eq, ne, sql } from 'drizzle-orm';

import { getZonedDate } from '../common/dates.js';
import { getVisibleName, isAnyOf } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import {
  jobs,
  jobShifts,
  teacherPreferences,
  teacherProfiles,
  users,
  verificationDocs,
} from '../database/tables/index.js';
import { isRenewalDue } from '../users/checks.js';

/** A subquery of the shifts worked for the organisation, with `teacher_id` and `job_id`. */
export const selectWorkedShifts = (organisationId, now) => sql`(
  select shift.teacher_id, shift.job_id
  from ${jobs} job join ${jobShifts} shift on shift.job_id = job.id
  where job.organisation_id = ${organisationId}
    and shift.teacher_id is not null
    and shift.ends_at <= ${now}
)`;

export class TeachersRepository extends Repository {
  async insertProfile(values) {
    await this.orm.insert(teacherProfiles).values(values);
  }

  updateProfile(userId, values) {
    return this.updateRows(teacherProfiles, eq(teacherProfiles.userId, userId), values);
  }

  /** Adds `teacher`, as `organisationId` sees them, to rows that have a `teacherId`. */
  async attachSummaries(rows, organisationId, now) {
    if (rows.length === 0) {
      return [];
    }
    const teacherIds = rows.map(({ teacherId }) => teacherId);
    const teachers = await this.orm
      .select({
        id: users.id,
        displayName: getVisibleName(users),
        isDeleted: eq(users.status, 'deleted'),
        phone: users.phone,
        photoId: teacherProfiles.photoId,
        qualified: sql`coalesce(${teacherProfiles.qualified}, false)`,
        policeVetDate: sql`(
          select checked_at from ${verificationDocs}
          where user_id = ${teacherProfiles.userId}
            and kind = 'police_vet' and result = 'pass' and not is_replacement
        )`,
        priorJobCount: sql`(
          select count(distinct job_id)::int from ${selectWorkedShifts(organisationId, now)} worked
          where worked.teacher_id = ${users.id}
        )`,
        preference: sql`(
          select preference from ${teacherPreferences}
          where organisation_id = ${organisationId} and teacher_id = ${teacherProfiles.userId}
        )`,
      })
      .from(users)
      .leftJoin(
        teacherProfiles,
        and(eq(teacherProfiles.userId, users.id), ne(users.status, 'deleted')),
      )
      .where(isAnyOf(users.id, teacherIds));
    const today = getZonedDate(now);
    const teachersById = new Map(
      teachers.map((teacher) => [
        teacher.id,
        { ...teacher, isPoliceVetRenewalDue: isRenewalDue(teacher.policeVetDate, today) },
      ]),
    );
    return rows.map((row) => ({ ...row, teacher: teachersById.get(row.teacherId) }));
  }
}

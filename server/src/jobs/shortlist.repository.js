import { and, eq, getTableColumns, inArray, notInArray, or } from 'drizzle-orm';

import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import { applications, shortlistEntries, teacherPreferences } from '../database/tables/index.js';

const byRank = new Keyset('asc', [shortlistEntries.rank]);

export class ShortlistRepository extends Repository {
  async deleteEntries(jobId) {
    await this.orm.delete(shortlistEntries).where(eq(shortlistEntries.jobId, jobId));
  }

  async insertEntries(jobId, matches) {
    if (matches.length > 0) {
      await this.orm
        .insert(shortlistEntries)
        .values(matches.map((match, index) => ({ ...match, jobId, rank: index + 1 })));
    }
  }

  listEntries(jobId, page) {
    const query = this.orm
      .select({ ...getTableColumns(shortlistEntries), sortKey: byRank.sortKey })
      .from(shortlistEntries);
    return byRank.fetchPage(query, eq(shortlistEntries.jobId, jobId), page);
  }

  /** Lists the teachers who declined the job, withdrew from it or were released. */
  async listExcludedTeacherIds(jobId) {
    const rows = await this.orm
      .select({ teacherId: applications.teacherId })
      .from(applications)
      .where(
        and(
          eq(applications.jobId, jobId),
          or(
            eq(applications.state, 'declined'),
            inArray(applications.withdrawalCause, ['teacher_withdrew', 'released']),
          ),
        ),
      );
    return rows.map(({ teacherId }) => teacherId);
  }

  async listUnrankedFavouriteIds(job) {
    const rankedIds = this.orm
      .select({ teacherId: shortlistEntries.teacherId })
      .from(shortlistEntries)
      .where(eq(shortlistEntries.jobId, job.id));
    const rows = await this.orm
      .select({ teacherId: teacherPreferences.teacherId })
      .from(teacherPreferences)
      .where(
        and(
          eq(teacherPreferences.organisationId, job.organisationId),
          eq(teacherPreferences.preference, 'favourite'),
          notInArray(teacherPreferences.teacherId, rankedIds),
        ),
      );
    return rows.map(({ teacherId }) => teacherId);
  }
}

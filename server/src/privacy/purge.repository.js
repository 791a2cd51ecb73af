import { and, eq, inArray, isNull, ne, notExists, notInArray } from 'drizzle-orm';

import { ACTIVE_JOB_STATES } from '../common/enums.js';
import { Repository } from '../database/repository.js';
import {
  applications,
  auditEntries,
  availabilityOverrides,
  files,
  jobs,
  notifications,
  organisations,
  providerAdmins,
  questions,
  shortlistEntries,
  teacherPreferences,
  teacherProfiles,
  teamInvitations,
  users,
  verificationDocs,
} from '../database/tables/index.js';

// Rows that exist only because of the user, in an order that satisfies the foreign keys.
const OWNER_COLUMNS = [
  notifications.userId,
  questions.askedBy,
  shortlistEntries.teacherId,
  teacherPreferences.teacherId,
  availabilityOverrides.teacherId,
  teacherProfiles.userId,
  providerAdmins.userId,
  verificationDocs.userId,
  files.ownerId,
];

/** The one repository that writes other modules' tables, so that the whole purge reads in one file. */
export class PurgeRepository extends Repository {
  async listUnpurgedUserIds() {
    const rows = await this.orm
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.status, 'deleted'), isNull(users.purgedAt)));
    return rows.map(({ id }) => id);
  }

  /** The user's row stays, without personal values, as the placeholder that job records refer to. */
  async purgeUser(userId, now) {
    for (const column of OWNER_COLUMNS) {
      await this.orm.delete(column.table).where(eq(column, userId));
    }
    await this.updateRows(applications, eq(applications.teacherId, userId), { reason: null });
    await this.updateRows(auditEntries, eq(auditEntries.subjectId, userId), { note: null });
    await this.updateRows(users, eq(users.id, userId), {
      displayName: null,
      phone: null,
      verifierNote: null,
      pendingChanges: null,
      purgedAt: now,
    });
  }

  /** An organisation without members is deleted, or keeps only what its teachers' records show. */
  async purgeOrganisationWithoutMembers(organisationId) {
    if (
      (await this.orm.$count(providerAdmins, eq(providerAdmins.organisationId, organisationId))) > 0
    ) {
      return;
    }
    const isOrganisation = eq(organisations.id, organisationId);
    await this.orm
      .delete(teamInvitations)
      .where(eq(teamInvitations.organisationId, organisationId));
    await this.orm
      .delete(teacherPreferences)
      .where(eq(teacherPreferences.organisationId, organisationId));
    await this.updateRows(organisations, isOrganisation, {
      licenceNo: '',
      address: '',
      arrivalInstructions: '',
    });
    const ownJobs = this.orm.select().from(jobs).where(eq(jobs.organisationId, organisationId));
    await this.orm.delete(organisations).where(and(isOrganisation, notExists(ownJobs)));
  }

  /** A release's reason can name its author, who is not recorded, so all of them are cleared. */
  async clearReleaseReasons(organisationId) {
    const jobIds = this.orm
      .select({ id: jobs.id })
      .from(jobs)
      .where(eq(jobs.organisationId, organisationId));
    const isRelease = and(
      eq(applications.withdrawalCause, 'released'),
      inArray(applications.jobId, jobIds),
    );
    await this.updateRows(applications, isRelease, { reason: null });
  }

  /** Notes and answers can name their author. Those of an active job stay until it has finished. */
  async clearDeletedAuthorsText() {
    const deletedUserIds = this.orm
      .select({ id: users.id })
      .from(users)
      .where(eq(users.status, 'deleted'));
    const isFinished = notInArray(jobs.state, ACTIVE_JOB_STATES);
    const finishedJobIds = this.orm.select({ id: jobs.id }).from(jobs).where(isFinished);
    await this.updateRows(
      jobs,
      and(inArray(jobs.createdBy, deletedUserIds), isFinished, ne(jobs.notes, '')),
      { notes: '' },
    );
    await this.orm
      .delete(questions)
      .where(
        and(
          inArray(questions.answeredBy, deletedUserIds),
          inArray(questions.jobId, finishedJobIds),
        ),
      );
  }
}

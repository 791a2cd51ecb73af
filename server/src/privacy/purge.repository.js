import { and, eq, isNull, notExists, or } from 'drizzle-orm';

import { isAnyOf } from '../database/expressions.js';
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

  /** Clears the job notes, answers and release reasons that can name the user. */
  async clearAdminText(userId, organisationId) {
    const isAuthor = or(eq(jobs.createdBy, userId), eq(jobs.notesEditedBy, userId));
    const lockedJobs = await this.orm
      .select({ id: jobs.id })
      .from(jobs)
      .where(or(isAuthor, organisationId && eq(jobs.organisationId, organisationId)))
      .orderBy(jobs.id)
      .for('no key update');
    const jobIds = lockedJobs.map(({ id }) => id);

    await this.updateRows(jobs, isAuthor, { notes: '' });
    await this.updateRows(questions, eq(questions.answeredBy, userId), {
      answer: null,
      answeredBy: null,
      pinned: false,
    });
    // The author of a release is not recorded, so every reason on these jobs is cleared.
    const isRelease = and(
      eq(applications.withdrawalCause, 'released'),
      isAnyOf(applications.jobId, jobIds),
    );
    await this.updateRows(applications, isRelease, { reason: null });
  }
}

import { and, eq, getTableColumns, gt, inArray, isNotNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import {
  files,
  organisations,
  providerAdmins,
  teacherProfiles,
  teamInvitations,
  users,
  verificationDocs,
} from '../database/tables/index.js';

// Row locks are taken in one order everywhere: the organisation, then users, then jobs.
export class UsersRepository extends Repository {
  async findOrCreateUser(email, now) {
    const [user] = await this.orm
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({
        target: users.email,
        targetWhere: isNotNull(users.email),
        set: { email },
      })
      .returning();
    return user;
  }

  /** Returns the user's row with `teacher`, `admin` and `organisation` rows, each possibly null. */
  async findProfile(userId) {
    const [profile] = await this.orm
      .select({
        ...getTableColumns(users),
        teacher: teacherProfiles,
        admin: providerAdmins,
        organisation: organisations,
      })
      .from(users)
      .leftJoin(teacherProfiles, eq(teacherProfiles.userId, users.id))
      .leftJoin(providerAdmins, eq(providerAdmins.userId, users.id))
      .leftJoin(organisations, eq(organisations.id, providerAdmins.organisationId))
      .where(eq(users.id, userId));
    return profile;
  }

  /** Locks the user, and first their organisation if they have one. */
  async lockProfile(userId) {
    const organisationIds = this.orm
      .select({ id: providerAdmins.organisationId })
      .from(providerAdmins)
      .where(eq(providerAdmins.userId, userId));
    await this.orm
      .select({ id: organisations.id })
      .from(organisations)
      .where(inArray(organisations.id, organisationIds))
      .for('no key update');
    await this.lockUsers([userId]);
    return this.findProfile(userId);
  }

  async lockUsers(userIds) {
    await this.orm
      .select({ id: users.id })
      .from(users)
      .where(isAnyOf(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
  }

  updateUser(userId, values) {
    return this.updateRows(users, eq(users.id, userId), values);
  }

  /** Updates the user and makes the revision that any verifier has loaded stale. */
  reviseUser(userId, values = {}) {
    return this.updateUser(userId, { ...values, revision: sql`${users.revision} + 1` });
  }

  listChecks(userId) {
    return this.orm
      .select({ ...getTableColumns(verificationDocs), file: files })
      .from(verificationDocs)
      .leftJoin(files, eq(files.id, verificationDocs.fileId))
      .where(eq(verificationDocs.userId, userId))
      .orderBy(verificationDocs.kind, verificationDocs.isReplacement);
  }

  listVerifiedAdminIds(organisationId) {
    return this.#listAdminIds(organisationId, ['verified']);
  }

  async hasApprovedAdmin(organisationId) {
    const adminIds = await this.#listAdminIds(organisationId, ['verified', 'suspended']);
    return adminIds.length > 0;
  }

  listReceivedInvitations(email, now) {
    return this.orm
      .select({ ...getTableColumns(teamInvitations), organisationName: organisations.name })
      .from(teamInvitations)
      .innerJoin(organisations, eq(organisations.id, teamInvitations.organisationId))
      .where(and(eq(teamInvitations.email, email), gt(teamInvitations.expiresAt, now)))
      .orderBy(teamInvitations.createdAt);
  }

  async #listAdminIds(organisationId, statuses) {
    const admins = await this.orm
      .select({ id: users.id })
      .from(providerAdmins)
      .innerJoin(users, eq(users.id, providerAdmins.userId))
      .where(
        and(eq(providerAdmins.organisationId, organisationId), inArray(users.status, statuses)),
      );
    return admins.map(({ id }) => id);
  }
}

import { and, eq, ne } from 'drizzle-orm';

import { isKnownToOrganisation } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { teacherPreferences, users } from '../database/tables/index.js';
import { byName } from '../users/name-order.js';

export class PreferencesRepository extends Repository {
  async isKnownTeacher(organisationId, teacherId) {
    const condition = and(
      eq(users.id, teacherId),
      ne(users.status, 'deleted'),
      isKnownToOrganisation(teacherId, organisationId),
    );
    return (await this.orm.$count(users, condition)) > 0;
  }

  async savePreference(organisationId, teacherId, preference) {
    await this.orm
      .insert(teacherPreferences)
      .values({ organisationId, teacherId, preference })
      .onConflictDoUpdate({
        target: [teacherPreferences.organisationId, teacherPreferences.teacherId],
        set: { preference },
      });
  }

  async deletePreference(organisationId, teacherId) {
    await this.orm
      .delete(teacherPreferences)
      .where(
        and(
          eq(teacherPreferences.organisationId, organisationId),
          eq(teacherPreferences.teacherId, teacherId),
        ),
      );
  }

  listPreferences(organisationId, { preference, ...page }) {
    const query = this.orm
      .select({ teacherId: users.id, sortKey: byName.sortKey })
      .from(teacherPreferences)
      .innerJoin(
        users,
        and(eq(users.id, teacherPreferences.teacherId), ne(users.status, 'deleted')),
      );
    const condition = and(
      eq(teacherPreferences.organisationId, organisationId),
      eq(teacherPreferences.preference, preference),
    );
    return byName.fetchPage(query, condition, page);
  }
}

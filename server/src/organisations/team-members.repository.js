import { and, eq, ne } from 'drizzle-orm';

import { Repository } from '../database/repository.js';
import { providerAdmins, users } from '../database/tables/index.js';
import { byName } from '../users/name-order.js';

export class TeamMembersRepository extends Repository {
  async insertMember(values) {
    await this.orm.insert(providerAdmins).values(values);
  }

  async updateJobTitle(userId, jobTitle) {
    await this.orm
      .update(providerAdmins)
      .set({ jobTitle })
      .where(eq(providerAdmins.userId, userId));
  }

  async deleteMember(userId) {
    await this.orm.delete(providerAdmins).where(eq(providerAdmins.userId, userId));
  }

  listMembers(organisationId, page) {
    return byName.fetchPage(
      this.#selectMembers(),
      eq(providerAdmins.organisationId, organisationId),
      page,
    );
  }

  /** Finds by `id` or by `email`. */
  async findMember(organisationId, { id, email }) {
    const [member] = await this.#selectMembers().where(
      and(
        eq(providerAdmins.organisationId, organisationId),
        id ? eq(users.id, id) : eq(users.email, email),
      ),
    );
    return member;
  }

  #selectMembers() {
    return this.orm
      .select({
        id: users.id,
        displayName: users.displayName,
        email: users.email,
        status: users.status,
        jobTitle: providerAdmins.jobTitle,
        sortKey: byName.sortKey,
      })
      .from(providerAdmins)
      .innerJoin(users, and(eq(users.id, providerAdmins.userId), ne(users.status, 'deleted')));
  }
}

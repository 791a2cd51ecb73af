import { and, eq, getTableColumns, isNotNull, lt, lte } from 'drizzle-orm';

import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import { organisations, teamInvitations } from '../database/tables/index.js';

const newestFirst = new Keyset('desc', [teamInvitations.createdAt, teamInvitations.id]);
const isOpen = isNotNull(teamInvitations.email);

export class TeamInvitationsRepository extends Repository {
  async insertInvitation(values) {
    const [invitation] = await this.orm.insert(teamInvitations).values(values).returning();
    return invitation;
  }

  measureDailyInvitations(organisationId, now) {
    return this.measureDailyUsage(
      teamInvitations,
      eq(teamInvitations.organisationId, organisationId),
      now,
    );
  }

  async findOpenInvitation(invitationId, now) {
    const [invitation] = await this.#selectInvitations(now).where(
      and(eq(teamInvitations.id, invitationId), isOpen),
    );
    return invitation;
  }

  listOpenInvitations(organisationId, page, now) {
    const condition = and(eq(teamInvitations.organisationId, organisationId), isOpen);
    return newestFirst.fetchPage(this.#selectInvitations(now), condition, page);
  }

  /** Closes the invitations to `email`, from one organisation or from all. */
  closeInvitationsTo(email, organisationId) {
    return this.#closeInvitations(
      and(
        eq(teamInvitations.email, email),
        organisationId && eq(teamInvitations.organisationId, organisationId),
      ),
    );
  }

  closeOrganisationInvitations(organisationId) {
    return this.#closeInvitations(eq(teamInvitations.organisationId, organisationId));
  }

  async deleteInvitationsExpiredBefore(cutoff) {
    await this.orm.delete(teamInvitations).where(lt(teamInvitations.expiresAt, cutoff));
  }

  async #closeInvitations(condition) {
    await this.orm.update(teamInvitations).set({ email: null }).where(condition);
  }

  #selectInvitations(now) {
    return this.orm
      .select({
        ...getTableColumns(teamInvitations),
        isExpired: lte(teamInvitations.expiresAt, now),
        organisationName: organisations.name,
        sortKey: newestFirst.sortKey,
      })
      .from(teamInvitations)
      .innerJoin(organisations, eq(organisations.id, teamInvitations.organisationId));
  }
}

import { and, eq, gt, lte, ne } from 'drizzle-orm';

import { Repository } from '../database/repository.js';
import { organisations, providerAdmins, sessions, users } from '../database/tables/index.js';

export class SessionsRepository extends Repository {
  async insertSession(session) {
    await this.orm.insert(sessions).values(session);
  }

  async findAccount(tokenHash, expiryCutoff) {
    const [account] = await this.orm
      .select({
        id: users.id,
        email: users.email,
        role: users.role,
        status: users.status,
        sessionId: sessions.id,
        pushToken: sessions.pushToken,
        lastUsedAt: sessions.lastUsedAt,
        organisationId: organisations.id,
        organisationStatus: organisations.status,
      })
      .from(sessions)
      .innerJoin(users, and(eq(users.id, sessions.userId), ne(users.status, 'deleted')))
      .leftJoin(providerAdmins, eq(providerAdmins.userId, users.id))
      .leftJoin(organisations, eq(organisations.id, providerAdmins.organisationId))
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.lastUsedAt, expiryCutoff)));
    return account;
  }

  async updateSession(sessionId, values) {
    await this.orm.update(sessions).set(values).where(eq(sessions.id, sessionId));
  }

  async clearPushToken(pushToken) {
    await this.orm
      .update(sessions)
      .set({ pushToken: null })
      .where(eq(sessions.pushToken, pushToken));
  }

  async deleteSession(sessionId) {
    await this.orm.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteUserSessions(userId) {
    await this.orm.delete(sessions).where(eq(sessions.userId, userId));
  }

  async deleteExpiredSessions(expiryCutoff) {
    await this.orm.delete(sessions).where(lte(sessions.lastUsedAt, expiryCutoff));
  }
}

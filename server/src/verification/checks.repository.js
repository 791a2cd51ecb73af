import { and, eq, lte, notInArray } from 'drizzle-orm';

import { Repository } from '../database/repository.js';
import { users, verificationDocs } from '../database/tables/index.js';

const UNDECIDED = { result: 'pending', vetReference: null, checkedAt: null };

const isCheck = (userId, kind, isReplacement) =>
  and(
    eq(verificationDocs.userId, userId),
    eq(verificationDocs.kind, kind),
    eq(verificationDocs.isReplacement, isReplacement),
  );

export class ChecksRepository extends Repository {
  /** Creates the check or returns it to pending. It keeps its file unless `upload` gives another. */
  async resetCheck(userId, kind, { isReplacement = false, ...upload } = {}) {
    await this.orm
      .insert(verificationDocs)
      .values({ userId, kind, isReplacement, ...upload })
      .onConflictDoUpdate({
        target: [verificationDocs.userId, verificationDocs.kind, verificationDocs.isReplacement],
        set: { ...UNDECIDED, ...upload },
      });
  }

  async updateCheck(checkId, values) {
    await this.orm.update(verificationDocs).set(values).where(eq(verificationDocs.id, checkId));
  }

  async deleteCheck(userId, kind, { isReplacement = false } = {}) {
    await this.orm.delete(verificationDocs).where(isCheck(userId, kind, isReplacement));
  }

  async deleteAllChecks(userId) {
    await this.orm.delete(verificationDocs).where(eq(verificationDocs.userId, userId));
  }

  async promoteReplacement({ id, userId, kind }) {
    await this.deleteCheck(userId, kind);
    await this.updateCheck(id, { isReplacement: false });
  }

  /** Lists verified users' police vets dated up to `lastDate` that have no renewal in review. */
  listUnrenewedPoliceVets(lastDate) {
    const isPoliceVet = eq(verificationDocs.kind, 'police_vet');
    const renewingUserIds = this.orm
      .select({ userId: verificationDocs.userId })
      .from(verificationDocs)
      .where(and(isPoliceVet, verificationDocs.isReplacement));
    return this.orm
      .select({ userId: verificationDocs.userId, checkedAt: verificationDocs.checkedAt })
      .from(verificationDocs)
      .innerJoin(users, and(eq(users.id, verificationDocs.userId), eq(users.status, 'verified')))
      .where(
        and(
          isPoliceVet,
          notInArray(verificationDocs.userId, renewingUserIds),
          lte(verificationDocs.checkedAt, lastDate),
        ),
      );
  }
}

import { eq, lt } from 'drizzle-orm';

import { Repository } from '../database/repository.js';
import { signInChallenges } from '../database/tables/index.js';

export class ChallengesRepository extends Repository {
  /** Creates the row if needed. The upsert holds its lock, so parallel guesses take turns. */
  async lockChallenge(emailHash, now) {
    const [challenge] = await this.orm
      .insert(signInChallenges)
      .values({ emailHash, updatedAt: now })
      .onConflictDoUpdate({ target: signInChallenges.emailHash, set: { updatedAt: now } })
      .returning();
    return challenge;
  }

  async updateChallenge(emailHash, values) {
    await this.orm
      .update(signInChallenges)
      .set(values)
      .where(eq(signInChallenges.emailHash, emailHash));
  }

  async deleteChallengesBefore(cutoff) {
    await this.orm.delete(signInChallenges).where(lt(signInChallenges.updatedAt, cutoff));
  }
}

import { max } from 'drizzle-orm';

import { splitIntoBatches } from '../common/arrays.js';
import { computeDistanceKm } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { localities } from '../database/tables/index.js';

// Keeps a statement under PostgreSQL's limit of 65,535 parameters.
const INSERT_BATCH_SIZE = 1000;

export class LocalitiesRepository extends Repository {
  countLocalities() {
    return this.orm.$count(localities);
  }

  async getMaxId() {
    const [{ maxId }] = await this.orm.select({ maxId: max(localities.id) }).from(localities);
    return maxId;
  }

  listAll() {
    return this.orm.select().from(localities).orderBy(localities.name, localities.id);
  }

  listNearest(point, limit) {
    return this.orm
      .select()
      .from(localities)
      .orderBy(computeDistanceKm(localities, point), localities.id)
      .limit(limit);
  }

  replaceLocalities(rows) {
    return this.database.runInTransaction(async () => {
      await this.orm.delete(localities);
      for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
        await this.orm.insert(localities).values(batch);
      }
    });
  }
}

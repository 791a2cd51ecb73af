import { Dependencies, Injectable } from '@nestjs/common';
import { and, count, gt, min } from 'drizzle-orm';

import { getDailyWindowStart } from '../common/daily-limit.js';
import { Database } from './database.js';

/** Subclasses inherit the injected database. */
@Injectable()
@Dependencies(Database)
export class Repository {
  constructor(database) {
    this.database = database;
  }

  get orm() {
    return this.database.orm;
  }

  /** Sets the defined `values` on the matching rows, and does nothing if none is defined. */
  async updateRows(table, condition, values) {
    if (Object.values(values).some((value) => value !== undefined)) {
      await this.orm.update(table).set(values).where(condition);
    }
  }

  /** Describes the matching rows of the last 24 hours, for `assertWithinDailyLimit`. */
  async measureDailyUsage(table, condition, now) {
    const [usage] = await this.orm
      .select({ rowCount: count(), oldestCreatedAt: min(table.createdAt) })
      .from(table)
      .where(and(condition, gt(table.createdAt, getDailyWindowStart(now))));
    return usage;
  }
}

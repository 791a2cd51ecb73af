import { and, eq, gte } from 'drizzle-orm';

import { isAnyOf } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { availabilityOverrides, jobShifts } from '../database/tables/index.js';

export class AvailabilityRepository extends Repository {
  listOverrides(teacherId, fromDate) {
    return this.orm
      .select()
      .from(availabilityOverrides)
      .where(
        and(
          eq(availabilityOverrides.teacherId, teacherId),
          gte(availabilityOverrides.date, fromDate),
        ),
      )
      .orderBy(availabilityOverrides.date);
  }

  async listBookedDates(teacherId, fromDate) {
    const shifts = await this.orm
      .selectDistinct({ workDate: jobShifts.workDate })
      .from(jobShifts)
      .where(and(eq(jobShifts.teacherId, teacherId), gte(jobShifts.workDate, fromDate)))
      .orderBy(jobShifts.workDate);
    return shifts.map(({ workDate }) => workDate);
  }

  async replaceOverrides(teacherId, overrides) {
    const dates = overrides.map(({ date }) => date);
    await this.orm
      .delete(availabilityOverrides)
      .where(
        and(
          eq(availabilityOverrides.teacherId, teacherId),
          isAnyOf(availabilityOverrides.date, dates),
        ),
      );
    const rows = overrides
      .filter(({ available }) => available !== null)
      .map((override) => ({ teacherId, ...override }));
    if (rows.length > 0) {
      await this.orm.insert(availabilityOverrides).values(rows);
    }
  }
}

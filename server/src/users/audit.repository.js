import { eq, getTableColumns } from 'drizzle-orm';

import { getVisibleName } from '../database/expressions.js';
import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import { auditEntries, users } from '../database/tables/index.js';

const newestFirst = new Keyset('desc', [auditEntries.id]);

export class AuditRepository extends Repository {
  async insertEntry(entry) {
    await this.orm.insert(auditEntries).values(entry);
  }

  listEntries(subjectId, page) {
    const query = this.orm
      .select({
        ...getTableColumns(auditEntries),
        actorName: getVisibleName(users),
        sortKey: newestFirst.sortKey,
      })
      .from(auditEntries)
      .innerJoin(users, eq(users.id, auditEntries.actorId));
    return newestFirst.fetchPage(query, eq(auditEntries.subjectId, subjectId), page);
  }
}

import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { AUDIT_ACTIONS, CHECK_KINDS, CHECK_RESULTS } from '../../common/enums.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createUserReference, files } from './users.js';

export const checkKindEnum = pgEnum('check_kind', CHECK_KINDS);
export const checkResultEnum = pgEnum('check_result', CHECK_RESULTS);
export const auditActionEnum = pgEnum('audit_action', AUDIT_ACTIONS);

export const verificationDocs = pgTable(
  'verification_docs',
  {
    id: createIdColumn(),
    userId: createUserReference().notNull(),
    kind: checkKindEnum().notNull(),
    // A verified user's new evidence. The current check stands until this one is decided.
    isReplacement: boolean().notNull().default(false),
    fileId: uuid().references(() => files.id),
    uploadedAt: createInstantColumn(),
    result: checkResultEnum().notNull().default('pending'),
    vetReference: text(),
    checkedAt: date(),
  },
  (table) => [
    uniqueIndex('verification_docs_kind_unique').on(table.userId, table.kind, table.isReplacement),
    index('verification_docs_file_index').on(table.fileId),
    index('verification_docs_renewal_index')
      .on(sql`coalesce(checked_at, '-infinity')`, table.userId)
      .where(sql`kind = 'police_vet' and (is_replacement or result = 'pass')`),
  ],
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createSequenceColumn().primaryKey(),
    subjectId: createUserReference().notNull(),
    actorId: createUserReference().notNull(),
    action: auditActionEnum().notNull(),
    checkKind: checkKindEnum(),
    note: text(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('audit_entries_subject_index').on(table.subjectId, table.id)],
);

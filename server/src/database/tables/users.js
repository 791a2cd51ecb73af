import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { ROLES, USER_STATUSES } from '../../common/enums.js';
import { createIdColumn, createInstantColumn } from './columns.js';

export const roleEnum = pgEnum('user_role', ROLES);
export const userStatusEnum = pgEnum('user_status', USER_STATUSES);

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    authId: uuid().notNull().defaultRandom(),
    email: text(),
    role: roleEnum(),
    status: userStatusEnum().notNull().default('pending'),
    displayName: text(),
    phone: text(),
    notifyPush: boolean().notNull().default(true),
    notifyEmail: boolean().notNull().default(true),
    notifyNewJobEmail: boolean().notNull().default(true),
    verifierNote: text(),
    // Incremented by every change to what a verifier reviews.
    revision: integer().notNull().default(0),
    vettingConsentAt: createInstantColumn(),
    // When the user last sent something for review: a profile, changed details or a renewal.
    submittedAt: createInstantColumn(),
    isResubmitted: boolean().notNull().default(false),
    pendingChanges: jsonb(),
    createdAt: createInstantColumn().notNull(),
    deletedAt: createInstantColumn(),
    purgedAt: createInstantColumn(),
  },
  (table) => [
    // Partial, so that email is not a key. Clearing a key locks the row against foreign key checks,
    // and deleting an account would then deadlock with a transaction that notifies the user.
    uniqueIndex('users_email_unique')
      .on(table.email)
      .where(sql`email is not null`),
    index('users_status_index').on(table.status, table.submittedAt, table.id),
    index('users_name_index').on(sql`fold_text(display_name)`, table.id),
    index('users_search_index').using(
      'gin',
      sql`fold_text(display_name || ' ' || email) gin_trgm_ops`,
    ),
    index('users_pending_changes_index')
      .on(table.submittedAt, table.id)
      .where(sql`pending_changes is not null`),
  ],
);

export const createUserReference = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createUserReference().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    pushToken: text().unique('sessions_push_token_unique'),
    lastUsedAt: createInstantColumn().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

// Keyed by a keyed hash, so that an address that never signs in is not stored.
export const signInChallenges = pgTable('sign_in_challenges', {
  emailHash: text().primaryKey(),
  codeHash: text(),
  expiresAt: createInstantColumn(),
  failureCount: integer().notNull().default(0),
  lockedUntil: createInstantColumn(),
  requestTimes: createInstantColumn().array().notNull().default([]),
  updatedAt: createInstantColumn().notNull(),
});

export const files = pgTable(
  'files',
  {
    id: createIdColumn(),
    ownerId: createUserReference().notNull(),
    name: text().notNull(),
    contentType: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('files_owner_index').on(table.ownerId, table.createdAt)],
);

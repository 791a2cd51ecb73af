import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { DELIVERY_CHANNELS, DELIVERY_STATUSES, NOTIFICATION_KINDS } from '../../common/enums.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { applications, jobs, questions } from './jobs.js';
import { createUserReference } from './users.js';

export const notificationKindEnum = pgEnum('notification_kind', NOTIFICATION_KINDS);
export const deliveryChannelEnum = pgEnum('delivery_channel', DELIVERY_CHANNELS);
export const deliveryStatusEnum = pgEnum('delivery_status', DELIVERY_STATUSES);

// Rows hold ids only. The text is composed when read, so a deleted user's name disappears at once.
export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: createUserReference().notNull(),
    kind: notificationKindEnum().notNull(),
    template: text().notNull(),
    jobId: uuid().references(() => jobs.id),
    applicationId: uuid().references(() => applications.id),
    questionId: uuid().references(() => questions.id, { onDelete: 'cascade' }),
    idempotencyKey: text(),
    createdAt: createInstantColumn().notNull(),
    readAt: createInstantColumn(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.sequence),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`read_at is null`),
    index('notifications_question_index')
      .on(table.questionId)
      .where(sql`question_id is not null`),
    uniqueIndex('notifications_new_job_unique')
      .on(table.jobId, table.userId)
      .where(sql`kind = 'new_job'`),
    uniqueIndex('notifications_idempotency_unique')
      .on(table.userId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
  ],
);

export const deliveries = pgTable(
  'deliveries',
  {
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    channel: deliveryChannelEnum().notNull(),
    status: deliveryStatusEnum().notNull(),
    // A temporary failure, which a later attempt overwrites.
    isRetryable: boolean().notNull().default(false),
    sentAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.notificationId, table.channel] })],
);

import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  APPLICATION_ORIGINS,
  APPLICATION_STATES,
  JOB_STATES,
  WITHDRAWAL_CAUSES,
} from '../../common/enums.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createOrganisationReference } from './organisations.js';
import { sectorEnum } from './teachers.js';
import { createUserReference } from './users.js';

export const jobStateEnum = pgEnum('job_state', JOB_STATES);
export const applicationOriginEnum = pgEnum('application_origin', APPLICATION_ORIGINS);
export const applicationStateEnum = pgEnum('application_state', APPLICATION_STATES);
export const withdrawalCauseEnum = pgEnum('withdrawal_cause', WITHDRAWAL_CAUSES);

const tstzrange = customType({ dataType: () => 'tstzrange' });

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    organisationId: createOrganisationReference(),
    createdBy: createUserReference().notNull(),
    // Tells a retried request from a reused id.
    requestHash: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    dailyStart: text().notNull(),
    dailyEnd: text().notNull(),
    timeZone: text().notNull(),
    // The end of the last shift.
    endsAt: createInstantColumn().notNull(),
    sector: sectorEnum().notNull(),
    ageGroup: text().notNull(),
    qualifiedRequired: boolean().notNull(),
    notes: text().notNull().default(''),
    notesEditedBy: createUserReference(),
    autoConfirm: boolean().notNull().default(false),
    hourlyRateCents: integer(),
    state: jobStateEnum().notNull().default('open'),
    filledBy: createUserReference(),
    matchCount: integer().notNull().default(0),
    notifiedCount: integer().notNull().default(0),
    createdAt: createInstantColumn().notNull(),
    // When the job was published or last reopened.
    openedAt: createInstantColumn().notNull(),
    filledAt: createInstantColumn(),
  },
  (table) => [
    index('jobs_organisation_index').on(table.organisationId, table.createdAt),
    index('jobs_open_index')
      .on(table.startDate, table.dailyStart, table.id)
      .where(sql`state = 'open'`),
    index('jobs_active_index')
      .on(table.endsAt)
      .where(sql`state in ('open', 'filled')`),
    check('jobs_filled_by_check', sql`state <> 'filled' or filled_by is not null`),
  ],
);

const createJobReference = () =>
  uuid()
    .notNull()
    .references(() => jobs.id);

// The exclusion constraint on (teacher_id, period) is in a hand-written migration.
export const jobShifts = pgTable(
  'job_shifts',
  {
    id: createIdColumn(),
    jobId: createJobReference(),
    workDate: date().notNull(),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
    period: tstzrange().generatedAlwaysAs(sql`tstzrange(starts_at, ends_at)`),
    teacherId: createUserReference(),
    // As at the booking, so that a later qualification does not rewrite staff-hour records.
    teacherQualified: boolean(),
  },
  (table) => [
    index('job_shifts_job_index').on(table.jobId, table.startsAt),
    index('job_shifts_teacher_index').on(table.teacherId, table.endsAt),
    index('job_shifts_booked_index')
      .on(table.endsAt, table.startsAt, table.teacherId)
      .where(sql`teacher_id is not null`),
    check('job_shifts_period_check', sql`starts_at < ends_at`),
  ],
);

export const shortlistEntries = pgTable(
  'shortlist_entries',
  {
    jobId: createJobReference(),
    teacherId: createUserReference().notNull(),
    rank: integer().notNull(),
    score: doublePrecision().notNull(),
    scoreParts: jsonb().notNull(),
    distanceKm: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.teacherId] }),
    index('shortlist_entries_teacher_index').on(table.teacherId),
  ],
);

export const applications = pgTable(
  'applications',
  {
    id: createIdColumn(),
    jobId: createJobReference(),
    teacherId: createUserReference().notNull(),
    origin: applicationOriginEnum().notNull(),
    state: applicationStateEnum().notNull(),
    withdrawalCause: withdrawalCauseEnum(),
    reason: text(),
    // The latest confirmation. It remains after a withdrawal.
    confirmedAt: createInstantColumn(),
    updatedAt: createInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('applications_teacher_unique').on(table.jobId, table.teacherId),
    uniqueIndex('applications_confirmed_unique')
      .on(table.jobId)
      .where(sql`state = 'confirmed'`),
    index('applications_teacher_index').on(table.teacherId, table.state),
  ],
);

export const questions = pgTable(
  'questions',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    jobId: createJobReference(),
    askedBy: createUserReference().notNull(),
    text: text().notNull(),
    answer: text(),
    answeredBy: createUserReference(),
    pinned: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('questions_job_index').on(table.jobId, table.pinned, table.sequence),
    index('questions_asker_index').on(table.askedBy),
  ],
);

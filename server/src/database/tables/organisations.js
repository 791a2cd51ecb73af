import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import {
  ORGANISATION_STATUSES,
  ORGANISATION_TYPES,
  TEACHER_PREFERENCES,
} from '../../common/enums.js';
import { createIdColumn, createInstantColumn, createLocationColumns } from './columns.js';
import { createUserReference } from './users.js';

export const organisationTypeEnum = pgEnum('organisation_type', ORGANISATION_TYPES);
export const organisationStatusEnum = pgEnum('organisation_status', ORGANISATION_STATUSES);
export const teacherPreferenceEnum = pgEnum('teacher_preference', TEACHER_PREFERENCES);

export const organisations = pgTable(
  'organisations',
  {
    id: createIdColumn(),
    name: text().notNull(),
    type: organisationTypeEnum().notNull(),
    licenceNo: text().notNull(),
    address: text().notNull(),
    ...createLocationColumns(),
    status: organisationStatusEnum().notNull().default('pending'),
    arrivalInstructions: text().notNull().default(''),
  },
  (table) => [
    uniqueIndex('organisations_licence_unique')
      .on(table.type, sql`fold_licence_no(licence_no)`)
      .where(sql`status = 'verified'`),
  ],
);

export const createOrganisationReference = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

export const providerAdmins = pgTable(
  'provider_admins',
  {
    userId: createUserReference().primaryKey(),
    organisationId: createOrganisationReference(),
    jobTitle: text().notNull(),
  },
  (table) => [index('provider_admins_organisation_index').on(table.organisationId)],
);

export const teamInvitations = pgTable(
  'team_invitations',
  {
    id: createIdColumn(),
    organisationId: createOrganisationReference(),
    // Null once accepted, revoked or resent. The row remains and counts towards the daily limit.
    email: text(),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('team_invitations_email_unique').on(table.email, table.organisationId),
    index('team_invitations_organisation_index').on(table.organisationId, table.createdAt),
  ],
);

export const teacherPreferences = pgTable(
  'teacher_preferences',
  {
    organisationId: createOrganisationReference(),
    teacherId: createUserReference().notNull(),
    preference: teacherPreferenceEnum().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.organisationId, table.teacherId] }),
    index('teacher_preferences_teacher_index').on(table.teacherId),
  ],
);

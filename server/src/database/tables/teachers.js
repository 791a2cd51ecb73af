import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { SECTORS } from '../../common/enums.js';
import { createLocationColumns } from './columns.js';
import { createUserReference, files } from './users.js';

export const sectorEnum = pgEnum('sector', SECTORS);

const box = customType({ dataType: () => 'box' });

export const teacherProfiles = pgTable(
  'teacher_profiles',
  {
    userId: createUserReference().primaryKey(),
    // A trigger copies this from users.status, so that matching needs no join.
    isVerified: boolean().notNull().default(false),
    qualified: boolean().notNull(),
    radiusKm: integer().notNull(),
    ...createLocationColumns(),
    sectors: sectorEnum().array().notNull(),
    availableDays: integer().array().notNull(),
    registrationNo: text(),
    photoId: uuid().references(() => files.id),
    // Longitude and latitude bounds of the teacher's radius. A degree is over 111 km, so 110 errs wide.
    travelArea: box().generatedAlwaysAs(sql`box(
      point(lng - radius_km / (110 * cosd(lat)), lat - radius_km / 110.0),
      point(lng + radius_km / (110 * cosd(lat)), lat + radius_km / 110.0)
    )`),
  },
  (table) => [
    index('teacher_profiles_travel_area_index')
      .using('gist', table.travelArea)
      .where(sql`is_verified`),
    // Matching is always for one sector, so these halve the rows that it reads.
    ...SECTORS.map((sector) =>
      index(`teacher_profiles_${sector}_travel_area_index`)
        .using('gist', table.travelArea)
        .where(sql.raw(`is_verified and '${sector}' = any(sectors)`)),
    ),
    index('teacher_profiles_photo_index')
      .on(table.photoId)
      .where(sql`photo_id is not null`),
  ],
);

export const availabilityOverrides = pgTable(
  'availability_overrides',
  {
    teacherId: createUserReference().notNull(),
    date: date().notNull(),
    available: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.teacherId, table.date] }),
    index('availability_overrides_date_index').on(table.date, table.available, table.teacherId),
  ],
);

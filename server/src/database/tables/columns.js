import { bigint, doublePrecision, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

export const createInstantColumn = () => timestamp({ withTimezone: true });

/** Insertion order, for rows that can share a timestamp. */
export const createSequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const createLocationColumns = () => ({
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  localityName: text().notNull(),
  region: text().notNull(),
});

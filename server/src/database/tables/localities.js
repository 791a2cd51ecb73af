import { doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { createSequenceColumn } from './columns.js';

export const localities = pgTable('localities', {
  id: createSequenceColumn().primaryKey(),
  name: text().notNull(),
  alternateNames: text().array().notNull().default([]),
  city: text(),
  district: text(),
  region: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  population: integer(),
});

import { z } from 'zod';

import { SECTORS } from '../common/enums.js';
import {
  createLineSchema,
  createMultilineSchema,
  createSetSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from '../common/schemas.js';

const notesSchema = createMultilineSchema(1000);

export const jobPreviewRequestSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    workDates: createSetSchema(dateSchema).min(1).nullish(),
    dailyStart: timeSchema,
    dailyEnd: timeSchema,
    sector: z.enum(SECTORS),
    qualifiedRequired: z.boolean(),
  })
  .meta({ id: 'JobPreviewRequest' });

export const jobRequestSchema = jobPreviewRequestSchema
  .extend({
    id: idSchema.describe('Chosen by the client, so that a retry returns the same job.'),
    ageGroup: createLineSchema(60).min(1),
    notes: notesSchema.default(''),
    autoConfirm: z.boolean().default(false),
    hourlyRateCents: z.int().min(1).max(50_000).nullable().default(null),
  })
  .meta({ id: 'JobRequest' });

export const jobUpdateRequestSchema = z
  .strictObject({ notes: notesSchema })
  .meta({ id: 'JobUpdateRequest' });

export const jobPreviewSchema = z
  .object({
    workDates: z.array(z.string()),
    totalMinutes: z.int(),
    matchCount: z.int(),
    suggestions: z
      .array(
        z.object({ kind: z.enum(['include_unqualified', 'first_day_only']), matchCount: z.int() }),
      )
      .describe('When nobody matches, the changes that would find someone.'),
  })
  .meta({ id: 'JobPreview' });

export const jobDefaultsSchema = z
  .object({
    startDate: z.string().describe('The next business day whose shift has not ended.'),
    dailyStart: z.string(),
    dailyEnd: z.string(),
    sector: z.enum(SECTORS),
    ageGroup: z.string().nullable().describe("Null before the organisation's first job."),
    qualifiedRequired: z.boolean(),
    hourlyRateCents: z.int().nullable(),
  })
  .meta({ id: 'JobDefaults' });

export const calendarSchema = z
  .object({
    days: z.array(
      z.object({ date: z.string(), isWorkDate: z.boolean(), holidayName: z.string().nullable() }),
    ),
  })
  .meta({ id: 'JobCalendar' });

import { z } from 'zod';

import { TEACHER_PREFERENCES } from '../common/enums.js';
import { dateSchema } from '../common/schemas.js';

export const teacherSummarySchema = z
  .object({
    id: z.string(),
    displayName: z.string().describe('A placeholder when isDeleted.'),
    isDeleted: z.boolean(),
    photoId: z.string().nullable(),
    qualified: z.boolean(),
    policeVetDate: z.string().nullable(),
    isPoliceVetRenewalDue: z.boolean(),
    priorJobCount: z.int().describe("Jobs worked for the caller's organisation."),
    preference: z.enum(TEACHER_PREFERENCES).nullable(),
  })
  .meta({ id: 'TeacherSummary', description: 'A teacher as an organisation sees them.' });

export const availabilityRequestSchema = z
  .object({
    overrides: z
      .array(
        z.object({
          date: dateSchema,
          available: z.boolean().nullable().describe('Null clears the date.'),
        }),
      )
      .max(731),
  })
  .meta({ id: 'AvailabilityRequest' });

export const availabilitySchema = z
  .object({
    today: z.string(),
    lastEditableDate: z.string(),
    availableDays: z.array(z.int()),
    overrides: z.array(z.object({ date: z.string(), available: z.boolean() })),
    bookedDates: z.array(z.string()),
  })
  .meta({ id: 'Availability', description: 'Covers today and later.' });

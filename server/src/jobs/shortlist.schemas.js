import { z } from 'zod';

import { createPageSchema } from '../common/schemas.js';
import { MAX_POINTS } from '../matching/score.js';
import { teacherSummarySchema } from '../teachers/teachers.schemas.js';
import { applicationSchema } from './jobs.schemas.js';

const shortlistEntrySchema = z
  .object({
    jobId: z.string(),
    teacherId: z.string(),
    rank: z.int().nullable().describe('Null for a favourite outside the top 10.'),
    score: z.number(),
    scoreParts: z.array(
      z.object({ kind: z.enum(Object.keys(MAX_POINTS)), points: z.number(), maxPoints: z.int() }),
    ),
    distanceKm: z.number(),
    teacher: teacherSummarySchema,
    application: applicationSchema.nullable(),
  })
  .meta({ id: 'ShortlistEntry' });

export const shortlistSchema = createPageSchema('Shortlist', shortlistEntrySchema, {
  matchCount: z.int().describe('How many teachers matched when the shortlist was built.'),
  favourites: z.array(shortlistEntrySchema).describe('Eligible favourites outside the top 10.'),
});

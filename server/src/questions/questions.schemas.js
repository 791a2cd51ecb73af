import { z } from 'zod';

import { createMultilineSchema, createPageSchema, instantSchema } from '../common/schemas.js';

export const questionRequestSchema = z
  .object({ text: createMultilineSchema(500).min(1) })
  .meta({ id: 'QuestionRequest' });

export const questionUpdateRequestSchema = z
  .object({ answer: createMultilineSchema(1000).min(1), pinned: z.boolean(), hidden: z.boolean() })
  .partial()
  .meta({ id: 'QuestionUpdateRequest' });

export const questionSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    askedBy: z.string().nullable().describe('Null for every teacher but the asker.'),
    askerName: z.string().nullable().describe('Null for every teacher but the asker.'),
    text: z.string(),
    answer: z.string().nullable(),
    answeredBy: z.string().nullable(),
    pinned: z.boolean(),
    hidden: z.boolean().describe('Only admins and the asker receive a hidden question.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Question' });

export const questionPageSchema = createPageSchema('QuestionPage', questionSchema);

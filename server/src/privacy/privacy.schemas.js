import { z } from 'zod';

import { instantSchema } from '../common/schemas.js';
import { userSchema } from '../users/users.schemas.js';

const textSchema = z.string().nullable();
const createListSchema = (fields) => z.array(z.object(fields));

// Serialisation drops every column that is not listed here, such as another person's id.
export const dataExportSchema = z
  .object({
    profile: userSchema,
    files: createListSchema({
      name: z.string(),
      contentType: z.string(),
      createdAt: instantSchema,
    }),
    availabilityOverrides: createListSchema({ date: z.string(), available: z.boolean() }),
    applications: createListSchema({
      jobId: z.string(),
      origin: z.string(),
      state: z.string(),
      withdrawalCause: textSchema,
      reason: textSchema,
      updatedAt: instantSchema,
    }),
    shifts: createListSchema({
      jobId: z.string(),
      workDate: z.string(),
      startsAt: instantSchema,
      endsAt: instantSchema,
    }),
    postedJobs: createListSchema({
      id: z.string(),
      startDate: z.string(),
      endDate: z.string(),
      notes: textSchema,
      state: z.string(),
      createdAt: instantSchema,
    }),
    questions: createListSchema({ jobId: z.string(), text: z.string(), createdAt: instantSchema }),
    answers: createListSchema({ jobId: z.string(), answer: textSchema }),
    notifications: createListSchema({
      kind: z.string(),
      jobId: textSchema,
      createdAt: instantSchema,
    }),
    verificationHistory: createListSchema({
      action: z.string(),
      checkKind: textSchema,
      note: textSchema,
      createdAt: instantSchema,
    }),
  })
  .meta({ id: 'DataExport' });

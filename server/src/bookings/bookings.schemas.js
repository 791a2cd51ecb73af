import { z } from 'zod';

import { CHECK_KINDS, CHECK_RESULTS } from '../common/enums.js';
import { createPageSchema, dateRangeQuerySchema, pageQuerySchema } from '../common/schemas.js';
import { jobSchema } from '../jobs/jobs.schemas.js';

export const bookingQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});

const bookingSchema = z
  .object({ jobId: z.string(), job: jobSchema })
  .meta({ id: 'Booking', description: "The teacher's shifts are in job.teacherView." });

export const bookingPageSchema = createPageSchema('BookingPage', bookingSchema, {
  totalMinutes: z.int().describe('The length of all unfinished shifts, or of all finished ones.'),
});

export const checkRecordSchema = z
  .object({
    teacherName: z.string(),
    registrationNo: z.string().nullable(),
    checks: z.array(
      z.object({
        kind: z.enum(CHECK_KINDS),
        result: z.enum(CHECK_RESULTS),
        checkedAt: z.string().nullable(),
      }),
    ),
    policeVetRenewalDate: z.string().nullable(),
    isPoliceVetRenewalDue: z.boolean(),
  })
  .meta({ id: 'CheckRecord' });

export const hoursQuerySchema = pageQuerySchema.extend(dateRangeQuerySchema.shape);

const bookedShiftSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    workDate: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    minutes: z.int(),
    teacherName: z.string(),
    qualified: z.boolean(),
    registrationNo: z.string().nullable(),
    organisationName: z.string(),
    ageGroup: z.string(),
    hourlyRateCents: z.int().nullable(),
  })
  .meta({ id: 'BookedShift' });

export const bookedShiftPageSchema = createPageSchema('BookedShiftPage', bookedShiftSchema, {
  totalMinutes: z.int().describe('Over the whole date range.'),
  shiftCount: z.int().describe('Over the whole date range.'),
});

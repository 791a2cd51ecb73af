import { z } from 'zod';

import {
  APPLICATION_ORIGINS,
  APPLICATION_STATES,
  JOB_STATES,
  ORGANISATION_TYPES,
  SECTORS,
  WITHDRAWAL_CAUSES,
} from '../common/enums.js';
import { createPageSchema, instantSchema, pageQuerySchema } from '../common/schemas.js';
import { teacherSummarySchema } from '../teachers/teachers.schemas.js';

export const applicationSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    teacherId: z.string(),
    origin: z.enum(APPLICATION_ORIGINS),
    state: z.enum(APPLICATION_STATES),
    withdrawalCause: z.enum(WITHDRAWAL_CAUSES).nullable(),
    reason: z
      .string()
      .nullable()
      .describe('What was typed when declining, withdrawing or releasing.'),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Application' });

export const applicantSchema = applicationSchema
  .extend({ teacher: teacherSummarySchema })
  .meta({ id: 'Applicant' });

const shiftSchema = z
  .object({ workDate: z.string(), startsAt: instantSchema, endsAt: instantSchema })
  .meta({ id: 'Shift' });

const teacherViewSchema = z
  .object({
    distanceKm: z.number(),
    application: applicationSchema.nullable(),
    unavailableReason: z
      .enum([
        'job_filled',
        'job_cancelled',
        'job_ended',
        'teacher_unavailable',
        'sector_mismatch',
        'qualification_required',
        'overlapping_booking',
      ])
      .nullable()
      .describe('Why the teacher cannot apply or accept.'),
    canWithdraw: z.boolean(),
    shifts: z.array(shiftSchema).describe('The shifts that the teacher is booked for or worked.'),
    contact: z
      .object({
        name: z.string(),
        phone: z.string(),
        address: z.string(),
        arrivalInstructions: z.string(),
      })
      .nullable()
      .describe("Present while the teacher's application is confirmed and the job is active."),
  })
  .meta({ id: 'TeacherView' });

const adminViewSchema = z
  .object({
    invitedCount: z.int().describe('Invitations awaiting a reply.'),
    applicantCount: z.int().describe('Teachers who can be confirmed.'),
    notifiedCount: z.int(),
    nextApplicant: applicantSchema
      .nullable()
      .describe('The first to accept, or else the first to apply.'),
    bookings: z
      .array(applicantSchema.extend({ phone: z.string().nullable(), shifts: z.array(shiftSchema) }))
      .describe('Everyone with a shift, earliest first. Only a confirmed one has a phone.'),
    openedAt: instantSchema.describe('When the job was published or last reopened.'),
    filledAt: instantSchema.nullable(),
    canComplete: z.boolean(),
  })
  .meta({ id: 'AdminView' });

export const jobSchema = z
  .object({
    id: z.string(),
    organisationId: z.string(),
    createdBy: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    workDates: z.array(z.string()),
    dailyStart: z.string(),
    dailyEnd: z.string(),
    timeZone: z.string(),
    sector: z.enum(SECTORS),
    ageGroup: z.string(),
    qualifiedRequired: z.boolean(),
    notes: z.string(),
    autoConfirm: z.boolean(),
    hourlyRateCents: z.int().nullable(),
    state: z.enum(JOB_STATES),
    isActive: z
      .boolean()
      .describe(
        'Open or filled, and not ended. Only then can it be edited, cancelled or asked about.',
      ),
    filledBy: z.string().nullable().describe('Null for every teacher but the one booked.'),
    createdAt: instantSchema,
    organisation: z.object({
      name: z.string(),
      type: z.enum(ORGANISATION_TYPES),
      localityName: z.string(),
      region: z.string(),
    }),
    openShifts: z.array(shiftSchema).describe('The shifts that still need a teacher.'),
    answeredCount: z.int(),
    unansweredCount: z.int(),
    teacherView: teacherViewSchema.nullable(),
    adminView: adminViewSchema.nullable(),
  })
  .meta({ id: 'Job' });

export const jobQuerySchema = pageQuerySchema.extend({ state: z.enum(JOB_STATES).optional() });

export const jobPageSchema = createPageSchema('JobPage', jobSchema, {
  stateCounts: z.record(z.enum(JOB_STATES), z.int()).optional().describe('For an admin.'),
});

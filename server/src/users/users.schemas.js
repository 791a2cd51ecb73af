import { z } from 'zod';

import {
  CHECK_KINDS,
  CHECK_RESULTS,
  ORGANISATION_STATUSES,
  ORGANISATION_TYPES,
  ROLES,
  SECTORS,
  USER_STATUSES,
} from '../common/enums.js';
import { instantSchema, pointSchema } from '../common/schemas.js';

export const fileSchema = z
  .object({ id: z.string(), name: z.string(), contentType: z.string() })
  .meta({ id: 'File' });

const checkSchema = z
  .object({
    id: z.string(),
    kind: z.enum(CHECK_KINDS),
    result: z.enum(CHECK_RESULTS),
    isReplacement: z
      .boolean()
      .describe('New evidence from a verified user. The current check stands until it is decided.'),
    fileId: z.string().nullable(),
    file: fileSchema.nullable(),
    uploadedAt: instantSchema.nullable(),
    vetReference: z.string().nullable(),
    checkedAt: z.string().nullable().describe('A date. For a police vet, the date of the result.'),
  })
  .meta({ id: 'Check' });

const teacherProfileSchema = z
  .object({
    photoId: z.string().nullable(),
    qualified: z.boolean(),
    registrationNo: z.string().nullable(),
    sectors: z.array(z.enum(SECTORS)),
    homePoint: pointSchema,
    localityName: z.string(),
    region: z.string(),
    radiusKm: z.int(),
    availableDays: z.array(z.int()),
  })
  .meta({ id: 'TeacherProfile' });

const organisationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: z.enum(ORGANISATION_TYPES),
    licenceNo: z.string(),
    address: z.string(),
    point: pointSchema,
    localityName: z.string(),
    region: z.string(),
    status: z.enum(ORGANISATION_STATUSES),
    arrivalInstructions: z.string(),
  })
  .meta({ id: 'Organisation' });

const adminProfileSchema = z
  .object({
    jobTitle: z.string(),
    organisation: organisationSchema,
    canEditOrganisation: z.boolean(),
    isLastVerifiedAdmin: z
      .boolean()
      .describe("Deleting or suspending this user cancels the organisation's jobs."),
  })
  .meta({ id: 'AdminProfile' });

const pendingChangesSchema = z
  .object({
    displayName: z.string(),
    qualified: z.boolean(),
    registrationNo: z.string().nullable(),
    organisationName: z.string(),
    organisationType: z.enum(ORGANISATION_TYPES),
    licenceNo: z.string(),
  })
  .partial()
  .meta({ id: 'PendingChanges', description: 'Values that take effect when a verifier approves.' });

export const userSchema = z
  .object({
    id: z.string(),
    authId: z.string(),
    email: z.string(),
    role: z.enum(ROLES).nullable(),
    status: z.enum(USER_STATUSES),
    displayName: z.string().nullable(),
    phone: z.string().nullable(),
    timeZone: z.string(),
    notifyPush: z.boolean(),
    notifyEmail: z.boolean(),
    notifyNewJobEmail: z
      .boolean()
      .describe('False after unsubscribing: no new_job email is sent, even when a push fails.'),
    verifierNote: z.string().nullable(),
    createdAt: instantSchema,
    submittedAt: instantSchema.nullable(),
    teacher: teacherProfileSchema.nullable(),
    admin: adminProfileSchema.nullable(),
    checks: z.array(checkSchema),
    policeVetRenewalDate: z.string().nullable(),
    isPoliceVetRenewalDue: z.boolean(),
    pendingChanges: pendingChangesSchema.nullable(),
    teamInvitations: z
      .array(z.object({ id: z.string(), organisationName: z.string(), expiresAt: instantSchema }))
      .describe('Unexpired invitations to this email, listed until the user has a role.'),
  })
  .meta({ id: 'User' });

import { z } from 'zod';

import { CHECK_KINDS, ORGANISATION_TYPES, SECTORS } from '../common/enums.js';
import {
  createLineSchema,
  createMultilineSchema,
  createSetSchema,
  idSchema,
  phoneSchema,
  pointSchema,
} from '../common/schemas.js';
import { MAX_RADIUS_KM } from '../matching/eligibility.js';

const MIN_RADIUS_KM = 5;

const nameSchema = createLineSchema(100).regex(
  /[\p{L}\p{N}]/u,
  'Expected at least one letter or digit',
);
const jobTitleSchema = createLineSchema(60).min(1);

const teacherFields = {
  photoId: idSchema.nullish(),
  qualified: z.boolean(),
  registrationNo: createLineSchema(30)
    .transform((text) => text || null)
    .nullish(),
  sectors: createSetSchema(z.enum(SECTORS)).min(1),
  homePoint: pointSchema,
  radiusKm: z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
  availableDays: createSetSchema(z.int().min(1).max(7)),
};

const organisationFields = {
  name: nameSchema,
  type: z.enum(ORGANISATION_TYPES),
  licenceNo: createLineSchema(40).regex(/[A-Za-z0-9]/, 'Expected at least one letter or digit'),
  address: createLineSchema(200).min(1),
  point: pointSchema,
};

const onboardingFields = {
  phone: phoneSchema,
  vettingConsent: z.literal(true),
  documents: z
    .array(z.object({ kind: z.enum(CHECK_KINDS), fileId: idSchema }))
    .refine(
      (documents) => documents.some(({ kind }) => kind === 'id'),
      'Expected a document of kind id',
    )
    .refine(
      (documents) => new Set(documents.map(({ kind }) => kind)).size === documents.length,
      'Expected at most one document of each kind',
    ),
};

export const teacherRequestSchema = z
  .object({ displayName: nameSchema, ...teacherFields, ...onboardingFields })
  .meta({ id: 'TeacherRequest' });

export const adminRequestSchema = z
  .object({ adminName: nameSchema, jobTitle: jobTitleSchema, ...onboardingFields })
  .meta({ id: 'AdminRequest' });

export const organisationRequestSchema = adminRequestSchema
  .extend(organisationFields)
  .meta({ id: 'OrganisationRequest' });

export const profileUpdateRequestSchema = z
  .strictObject({
    displayName: nameSchema,
    phone: phoneSchema,
    notifyPush: z.boolean(),
    notifyEmail: z.boolean(),
    notifyNewJobEmail: z.boolean(),
    teacher: z.strictObject(teacherFields).partial(),
    admin: z.strictObject({ jobTitle: jobTitleSchema }),
    organisation: z
      .strictObject({ ...organisationFields, arrivalInstructions: createMultilineSchema(1000) })
      .partial(),
  })
  .partial()
  .meta({
    id: 'ProfileUpdateRequest',
    description:
      "A verified user's name, qualification, registration number and organisation name, type and licence number go to pendingChanges. Sending the verified value withdraws that change.",
  });

export const documentParamsSchema = z.object({ kind: z.enum(['id', 'police_vet']) });

export const documentRequestSchema = z.object({ fileId: idSchema }).meta({ id: 'DocumentRequest' });

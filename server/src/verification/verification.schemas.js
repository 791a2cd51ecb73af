import { z } from 'zod';

import { AUDIT_ACTIONS, CHECK_KINDS, ROLES, USER_STATUSES } from '../common/enums.js';
import {
  createLineSchema,
  createMultilineSchema,
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../common/schemas.js';
import { userSchema } from '../users/users.schemas.js';

const QUEUES = ['waiting', 'renewals', 'changes'];

const revisionSchema = z
  .int()
  .optional()
  .describe('The revision that was reviewed. A stale one gives 409.');
const noteSchema = createMultilineSchema(1000);

export const personQuerySchema = pageQuerySchema.extend({
  status: z.enum(USER_STATUSES).optional(),
  queue: z.enum(QUEUES).optional(),
  query: createLineSchema(100).optional().describe('Part of a name or an email.'),
});

export const checkParamsSchema = z.object({ id: idSchema, kind: z.enum(CHECK_KINDS) });

export const checkRequestSchema = z
  .object({
    result: z.enum(['pass', 'fail']),
    vetReference: createLineSchema(60).nullish(),
    checkedAt: dateSchema
      .nullish()
      .describe(
        "For a police vet, the date of the result. Defaults to the check's recorded date, or today.",
      ),
    revision: revisionSchema,
  })
  .meta({ id: 'CheckRequest' });

export const approvalRequestSchema = z
  .object({ note: noteSchema.nullish(), revision: revisionSchema })
  .meta({ id: 'ApprovalRequest' })
  .prefault({});

export const noteRequestSchema = z
  .object({ note: noteSchema.min(1), revision: revisionSchema })
  .meta({ id: 'NoteRequest' });

export const reviewSchema = userSchema
  .omit({ notifyPush: true, notifyEmail: true, notifyNewJobEmail: true, teamInvitations: true })
  .extend({
    revision: z.int(),
    isResubmitted: z.boolean(),
    vettingConsentAt: instantSchema.nullable(),
    unpassedCheckKinds: z
      .array(z.enum(CHECK_KINDS))
      .describe('The checks that must pass before approving or reinstating.'),
    actions: z
      .array(z.enum(['approve', 'reject', 'suspend', 'reinstate']))
      .describe('For a verified user, approve and reject decide pendingChanges.'),
  })
  .meta({ id: 'Review' });

const personSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    status: z.enum(USER_STATUSES),
    qualified: z.boolean().nullable(),
    organisationName: z.string().nullable(),
    submittedAt: instantSchema,
    isResubmitted: z.boolean(),
    checkCount: z.int(),
    passedCheckCount: z.int(),
    policeVetRenewalDate: z.string().nullable(),
    hasRenewalUpload: z.boolean(),
  })
  .meta({ id: 'Person' });

export const personPageSchema = createPageSchema('PersonPage', personSchema);

export const queueCountsSchema = z
  .object({ waiting: z.int(), renewals: z.int(), changes: z.int() })
  .meta({ id: 'QueueCounts' });

const auditEntrySchema = z
  .object({
    id: z.int(),
    action: z.enum(AUDIT_ACTIONS),
    actorName: z.string(),
    checkKind: z.enum(CHECK_KINDS).nullable(),
    note: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditEntry' });

export const auditPageSchema = createPageSchema('AuditEntryPage', auditEntrySchema);

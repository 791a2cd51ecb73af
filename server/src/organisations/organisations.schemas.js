import { z } from 'zod';

import { TEACHER_PREFERENCES, USER_STATUSES } from '../common/enums.js';
import {
  createPageSchema,
  emailSchema,
  instantSchema,
  pageQuerySchema,
} from '../common/schemas.js';
import { teacherSummarySchema } from '../teachers/teachers.schemas.js';

const teamMemberSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    email: z.string(),
    jobTitle: z.string(),
    status: z.enum(USER_STATUSES),
  })
  .meta({ id: 'TeamMember' });

export const teamMemberPageSchema = createPageSchema('TeamMemberPage', teamMemberSchema);

export const teamInvitationRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'TeamInvitationRequest' });

export const teamInvitationSchema = z
  .object({ id: z.string(), email: z.string(), expiresAt: instantSchema, isExpired: z.boolean() })
  .meta({ id: 'TeamInvitation' });

export const teamInvitationPageSchema = createPageSchema(
  'TeamInvitationPage',
  teamInvitationSchema,
);

export const preferenceRequestSchema = z
  .object({ preference: z.enum(TEACHER_PREFERENCES).nullable() })
  .meta({ id: 'PreferenceRequest' });

export const preferenceQuerySchema = pageQuerySchema.extend({
  preference: z.enum(TEACHER_PREFERENCES),
});

export const teacherSummaryPageSchema = createPageSchema(
  'TeacherSummaryPage',
  teacherSummarySchema,
);

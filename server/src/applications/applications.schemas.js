import { z } from 'zod';

import {
  createMultilineSchema,
  createPageSchema,
  createSetSchema,
  idSchema,
} from '../common/schemas.js';
import { applicantSchema, applicationSchema } from '../jobs/jobs.schemas.js';

const reasonFields = { reason: createMultilineSchema(500).nullish() };

export const reasonRequestSchema = z
  .object(reasonFields)
  .meta({ id: 'ReasonRequest' })
  .prefault({});

export const releaseRequestSchema = z
  .object({
    ...reasonFields,
    noShow: z
      .boolean()
      .default(true)
      .describe('Releases a shift under way whole. Otherwise the teacher keeps the time worked.'),
  })
  .meta({ id: 'ReleaseRequest' })
  .prefault({});

export const invitationRequestSchema = z
  .object({ teacherIds: createSetSchema(idSchema).min(1).max(100) })
  .meta({ id: 'InvitationRequest' });

export const applicationPageSchema = createPageSchema('ApplicationPage', applicationSchema);

export const applicantPageSchema = createPageSchema('ApplicantPage', applicantSchema);

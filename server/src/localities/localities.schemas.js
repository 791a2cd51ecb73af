import { z } from 'zod';

import {
  createLineSchema,
  createPageSchema,
  pageQuerySchema,
  pointSchema,
} from '../common/schemas.js';

export const localityQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().int().min(0).max(100_000).default(0),
  query: createLineSchema(100).optional(),
  lat: z.coerce.number().min(-90).max(90).optional(),
  lng: z.coerce.number().min(-180).max(180).optional(),
});

const localitySchema = z
  .object({
    name: z.string(),
    area: z
      .string()
      .nullable()
      .describe('The town or district, which tells same-named places apart.'),
    region: z.string(),
    point: pointSchema,
    match: z
      .enum(['name', 'similar', 'nearby'])
      .describe(
        'name: the query is this name or its start. similar: it is within a typing error. nearby: the suburb is not listed, and this is in the town typed or near the point given.',
      ),
  })
  .meta({ id: 'Locality' });

export const localityPageSchema = createPageSchema('LocalityPage', localitySchema);

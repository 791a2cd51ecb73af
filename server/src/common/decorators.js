import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Param,
  SerializeOptions,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiOperation, ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

import { ACCESS_POLICY } from './access.js';
import { errorSchema, idSchema } from './schemas.js';

/**
 * Declares a route's access policy and response. The `response` schema documents the body and
 * removes every field that it does not list. `contentType` documents a body that is not JSON.
 */
export function Endpoint({ summary, access, status = 200, response, contentType }) {
  const body = contentType
    ? { content: { [contentType]: { schema: { type: 'string', format: 'binary' } } } }
    : { standardSchema: response };

  return applyDecorators(
    SetMetadata(ACCESS_POLICY, access),
    HttpCode(status),
    SerializeOptions({ schema: response }),
    ApiOperation({ summary }),
    ApiResponse({ status, description: 'Success', ...body }),
    ApiResponse({ status: 'default', description: 'Error', standardSchema: errorSchema }),
    ...(access.isPublic ? [] : [ApiBearerAuth()]),
  );
}

/** The caller: `{id, email, role, status, sessionId, organisationId, organisationStatus}`. */
export const CurrentAccount = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().account,
);

/** The path parameters of a route whose only one is `id`. */
export const IdParams = () => Param({ schema: z.object({ id: idSchema }) });

import { Catch, Dependencies, HttpException } from '@nestjs/common';

import { ApiError } from './api-error.js';
import { isDatabaseUnavailable } from './database-errors.js';
import { LOGGER } from './logger.js';

const CODES_BY_STATUS = { 404: 'not_found', 413: 'payload_too_large', 429: 'rate_limited' };

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable');
  }
  // Express middleware, such as the body parser, reports a client error through `status`.
  const statusCode = error instanceof HttpException ? error.getStatus() : error.status;
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, CODES_BY_STATUS[statusCode] ?? 'bad_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'An unexpected error occurred');
}

@Catch()
@Dependencies(LOGGER)
export class ErrorFilter {
  constructor(logger) {
    this.logger = logger;
  }

  catch(error, host) {
    const { statusCode, code, message, errors, retryAfterSeconds } = convertToApiError(error);
    if (statusCode >= 500) {
      this.logger.error({ error }, 'Request failed');
    }
    const response = host.switchToHttp().getResponse();
    if (retryAfterSeconds) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(statusCode).type('json').json({ statusCode, code, message, errors });
  }
}

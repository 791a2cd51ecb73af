/** An expected refusal. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(statusCode, code, message, { errors, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.statusCode = statusCode;
    this.code = code;
    this.errors = errors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class ForbiddenError extends ApiError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

/** Also thrown for a record that exists but that the caller may not read. */
export class NotFoundError extends ApiError {
  constructor(entityName, id) {
    super(404, 'not_found', `${entityName} ${id} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class FieldError extends ApiError {
  constructor(field, message, code = 'validation_failed') {
    super(422, code, message, { errors: [{ field, message }] });
  }
}

export class RateLimitError extends ApiError {
  constructor(code, message, retryAfterMilliseconds) {
    super(429, code, message, { retryAfterSeconds: Math.ceil(retryAfterMilliseconds / 1000) });
  }
}

const MAX_REPORTED_ISSUES = 20;

export function createValidationError(issues) {
  const errors = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path = [], message }) => ({ field: path.join('.'), message }));
  const fields = errors.map(({ field }) => field).join(', ');
  return new ApiError(422, 'validation_failed', `Request validation failed: ${fields}`, { errors });
}

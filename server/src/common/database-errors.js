import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const QUERY_CANCELED = '57014';

export class DatabaseConnectionError extends Error {
  constructor(cause) {
    super('No database connection is available', { cause });
  }
}

export const getSqlState = (error) =>
  error.cause instanceof DatabaseError ? error.cause.code : undefined;

export function isDatabaseUnavailable(error) {
  if (error instanceof DrizzleQueryError) {
    const sqlState = getSqlState(error);
    return !sqlState || sqlState === QUERY_CANCELED || error.cause.severity === 'FATAL';
  }
  return error instanceof DatabaseConnectionError;
}

import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

export const LOGGER = Symbol('LOGGER');

/**
 * Database and SMTP errors quote query parameters and addresses in their messages, so an error that
 * has a code or a cause is reduced to its code.
 */
export function describeError(error) {
  const code = error.cause?.code ?? error.code;
  return {
    type: error.constructor.name,
    code,
    message: code || error.cause ? undefined : error.message,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  };
}

export const createLogger = (level, destination) =>
  pino({ level, serializers: { error: describeError } }, destination);

/** Logs the route pattern, because a URL's query can hold a name, a point or a token. */
export const createRequestLogger = (logger) =>
  pinoHttp({
    logger,
    quietResLogger: true,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields) =>
      describeRequest(request, response, fields),
  });

function describeRequest(request, response, { responseTime }) {
  return {
    method: request.method,
    route: request.route?.path,
    statusCode: response.statusCode,
    userId: request.account?.id,
    responseTime,
  };
}

export const createNestLogger = (logger) => ({
  log: (message) => logger.debug(message),
  warn: (message) => logger.warn(message),
  error: (error) => logger.error(error instanceof Error ? { error } : error),
});

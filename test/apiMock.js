import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '../src/api/client';

/** Answers the app's requests. A route without a handler answers 404. */
export const apiMock = new AxiosMockAdapter(apiClient);

afterEach(() => {
  apiMock.reset();
});

export const createPage = (items, nextCursor = null) => ({ items, nextCursor });

/** The arguments of `reply` for an error response: `reply(...createErrorReply(404, 'not_found'))`. */
export const createErrorReply = (statusCode, code, { errors, headers } = {}) => [
  statusCode,
  { statusCode, code, message: `Technical message for ${code}`, errors },
  headers,
];

/** A `reply` handler for a request that stays in flight. */
export const keepPending = () => new Promise(() => {});

/** The requests sent to `url`, each with its parsed JSON `body`. `method` is lower case. */
export const getRequests = (method, url) =>
  apiMock.history[method]
    .filter((request) => request.url === url)
    .map(({ data, params, headers }) => ({
      body: typeof data === 'string' ? JSON.parse(data) : data,
      params,
      headers,
    }));

import supertest from 'supertest';

import { server } from './test-server.js';

/** A supertest agent for `server`, signed in if `token` is given. */
export function createApiClient(token) {
  const agent = supertest.agent(server.url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

/** Returns the body of a request that is only a test's set-up, and so must succeed. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok) {
    const errorLogs = server.logLines.filter((line) => line.includes('"error"')).join('');
    throw new Error(`${request.method} ${request.url} gave ${response.text}\n${errorLogs}`);
  }
  return response.body;
}

export async function readItems(request) {
  const { items } = await readBody(request);
  return items;
}

/** Follows `nextCursor` through the list at `path`, two items a page. Returns each page's items. */
export async function readPages(user, path) {
  const pages = [];
  let cursor;
  do {
    const page = await readBody(user.api.get(path).query({ limit: 2, cursor }));
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

/** Sends `requests` at once, and returns how many responses had each status code. */
export async function countStatuses(requests) {
  const statusCounts = {};
  for (const { status } of await Promise.all(requests)) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
}

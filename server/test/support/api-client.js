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

import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createApiClient } from '../support/api-client.js';
import { buildJobRequest } from '../support/jobs.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

const PRIVATE_NOTES = 'Ask for Mereana';

/** PostgreSQL's error quotes the refused row, and Drizzle's quotes the query's parameters. */
async function causeDatabaseError() {
  const admin = await createAdmin();
  await server.orm.execute('alter table jobs add constraint refuse_all check (false)');
  onTestFinished(() => server.orm.execute('alter table jobs drop constraint refuse_all'));
  return admin.api.post('/jobs').send(buildJobRequest({ notes: PRIVATE_NOTES }));
}

/** A request is logged after its response is sent. */
async function readLogThrough(route) {
  await expect.poll(() => server.logLines.join('')).toContain(`"route":"${route}"`);
  return server.logLines.join('');
}

it('reports health without a session', async () => {
  const response = await createApiClient().get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

describe('the error format', () => {
  it.each([
    [400, 'bad_request', (api) => api.put('/me/availability').type('json').send('{')],
    [401, 'unauthenticated', () => createApiClient().get('/me')],
    [403, 'forbidden', (api) => api.post('/jobs').send(buildJobRequest())],
    [404, 'not_found', (api) => api.get(`/jobs/${randomUUID()}`)],
    [413, 'payload_too_large', (api) => api.post('/jobs').send({ notes: 'a'.repeat(103_000) })],
  ])('describes a %i as %s', async (statusCode, code, sendRequest) => {
    const teacher = await createTeacher();

    const { status, body } = await sendRequest(teacher.api);

    expect(status).toBe(statusCode);
    expect(body).toEqual({ statusCode, code, message: expect.any(String) });
  });

  it('covers a route that does not exist', async () => {
    const { body } = await createApiClient().get('/missing');

    expect(body).toEqual({ statusCode: 404, code: 'not_found', message: expect.any(String) });
  });

  it('lists each invalid field of a 422', async () => {
    const { body } = await createApiClient().post('/auth/verify').send({ email: 'aroha', code: 1 });

    expect(body).toEqual({
      statusCode: 422,
      code: 'validation_failed',
      message: expect.any(String),
      errors: [
        { field: 'email', message: expect.any(String) },
        { field: 'code', message: expect.any(String) },
      ],
    });
  });

  it('reveals nothing about an unexpected error', async () => {
    const { body } = await causeDatabaseError();

    expect(body).toEqual({
      statusCode: 500,
      code: 'internal_error',
      message: 'An unexpected error occurred',
    });
  });
});

describe('the log', () => {
  it('identifies the caller by user id alone', async () => {
    const { api, id, email, phone, displayName, token } = await createTeacher();

    await api.get('/me');

    const log = await readLogThrough('/me');
    expect([id, email, phone, displayName, token].filter((text) => log.includes(text))).toEqual([
      id,
    ]);
  });

  it('omits the query string', async () => {
    const teacher = await createTeacher();

    await teacher.api.get('/localities?query=Ponsonby');

    expect(await readLogThrough('/localities')).not.toContain('Ponsonby');
  });

  it('reduces a database error to its code', async () => {
    await causeDatabaseError();

    const log = await readLogThrough('/jobs');
    expect(log).toContain('"code":"23514"');
    expect(log).not.toContain(PRIVATE_NOTES);
  });

  it('reduces an SMTP error to its code', async () => {
    server.mailCatcher.refusals.set('aroha@example.com', 451);

    await createApiClient().post('/auth/request').send({ email: 'aroha@example.com' });

    const log = await readLogThrough('/auth/request');
    expect(log).toContain('"code":"EENVELOPE 451"');
    expect(log).not.toContain('aroha');
  });
});

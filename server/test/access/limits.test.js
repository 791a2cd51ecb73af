import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApiClient } from '../support/api-client.js';
import { createNewUser, createSession, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { ACCESS_TABLE } from './support/access-table.js';
import { createFixtureGetter } from './support/fixtures.js';
import { OPERATIONS, ROUTES } from './support/operations.js';
import { prepareValidRequest, sendRequest } from './support/valid-requests.js';

setUpServer();

describe('the JSON body limit', () => {
  it.each([
    [100 * 1024, 200],
    [100 * 1024 + 1, 413],
  ])('answers %i bytes with %i', async (byteCount, expectedStatus) => {
    const teacher = await createTeacher();

    const response = await teacher.api.patch('/me').type('json').send('{}'.padEnd(byteCount));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the page size limit', () => {
  const pagedRoutes = ROUTES.filter((route) =>
    OPERATIONS[route].parameters.some(({ name }) => name === 'limit'),
  );

  it.each(pagedRoutes)('of %s is 100', async (route) => {
    const [callerName] = Object.entries(ACCESS_TABLE[route]).find(([, status]) => status === 200);
    const request = await prepareValidRequest(route, callerName, createFixtureGetter());

    const responses = await Promise.all(
      [100, 101].map((limit) => sendRequest({ ...request, query: { ...request.query, limit } })),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 422]);
  });
});

/** Makes `callCount` calls within one throttler window, and returns their distinct statuses. */
async function repeatCall(callCount, sendCall) {
  // The throttler uses Date.now, not the injected Clock.
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const statuses = new Set();
  for (let index = 0; index < callCount; index += 1) {
    statuses.add((await sendCall()).status);
  }
  return [...statuses];
}

describe('the limit of 120 sign-in calls a minute', () => {
  const postEmptyBody = (path, ipAddress) =>
    createApiClient().post(path).set('X-Forwarded-For', ipAddress).send({});

  it('refuses the next call from the IP address, on either sign-in route', async () => {
    const statuses = await repeatCall(120, () => postEmptyBody('/auth/verify', '192.0.2.1'));

    const response = await postEmptyBody('/auth/request', '192.0.2.1');

    expect(statuses).toEqual([422]);
    expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
    expect(response.headers['retry-after']).toBe('60');
  });

  it('does not affect another IP address', async () => {
    await repeatCall(121, () => postEmptyBody('/auth/verify', '192.0.2.2'));

    const response = await postEmptyBody('/auth/verify', '192.0.2.3');

    expect(response.status).toBe(422);
  });

  it('ignores an address that the client prepends to X-Forwarded-For', async () => {
    await repeatCall(120, () => postEmptyBody('/auth/verify', '192.0.2.4'));

    const response = await postEmptyBody('/auth/verify', '192.0.2.5, 192.0.2.4');

    expect(response.status).toBe(429);
  });
});

describe('the limit of 600 authenticated calls a minute', () => {
  const listLocalities = (user) => user.api.get('/localities?query=Napier');

  it('refuses the next call, on any route and session', async () => {
    const user = await createNewUser();
    const secondSession = await createSession(user);
    const statuses = await repeatCall(600, () => listLocalities(user));

    const response = await secondSession.api.get('/me');

    expect(statuses).toEqual([200]);
    expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
  });

  it('does not affect another user', async () => {
    const user = await createNewUser();
    await repeatCall(601, () => listLocalities(user));

    const { status } = await listLocalities(await createNewUser());

    expect(status).toBe(200);
  });
});

import { describe, expect, it } from 'vitest';

import { createNewUser } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server, START_TIME } from '../support/test-server.js';
import { ACCESS_TABLE } from './support/access-table.js';
import { createFixtureGetter } from './support/fixtures.js';
import { buildMultipartBody, MULTIPART_TYPE } from './support/multipart.js';
import { listMutations } from './support/mutations.js';
import { OPERATIONS, ROUTES } from './support/operations.js';
import { prepareValidRequest, sendRequest } from './support/valid-requests.js';

setUpServer();

/** Both `teacher` and `admin` where both are allowed, because their queries differ. */
function selectCallerNames(route) {
  const statuses = ACCESS_TABLE[route] ?? {};
  const allowedNames = Object.keys(statuses).filter((name) => statuses[name] < 300);
  const ownerNames = allowedNames.filter((name) => ['teacher', 'admin'].includes(name));
  const isPublic = allowedNames.includes('anonymous');
  return isPublic || ownerNames.length === 0 ? allowedNames.slice(0, 1) : ownerNames;
}

// A 401 or 429 means that the mutation never reached the route.
const isFailure = ({ status }) => status >= 500 || status === 401 || status === 429;

async function listFailedMutations(route, callerName) {
  const prepareRequest = () => {
    server.clock.setTime(START_TIME);
    return prepareValidRequest(route, callerName, createFixtureGetter());
  };
  const failures = [];
  let validRequest = await prepareRequest();
  for (const { description, mutateRequest } of listMutations(OPERATIONS[route])) {
    const response = await sendRequest(mutateRequest(validRequest));
    if (isFailure(response)) {
      failures.push(`${description} gave ${response.status}`);
    }
    // After an accepted write, a conflict would refuse the remaining mutations before they are used.
    if (response.ok && route.startsWith('POST')) {
      validRequest = await prepareRequest();
    }
  }
  return failures;
}

const ROUTE_CASES = ROUTES.filter((route) => listMutations(OPERATIONS[route]).length > 0).flatMap(
  (route) => selectCallerNames(route).map((callerName) => [route, callerName]),
);

describe('malformed parameters and bodies', { timeout: 120_000 }, () => {
  it.each(ROUTE_CASES)('cause no server error in %s as %s', async (route, callerName) => {
    expect(await listFailedMutations(route, callerName)).toEqual([]);
  });
});

describe('a multipart upload', () => {
  const buildWithDisposition = (disposition) => buildMultipartBody([{ disposition }]);

  it.each([
    ['no boundary', 400, buildMultipartBody(), 'multipart/form-data'],
    ['a malformed content type', 400, buildMultipartBody(), 'multipart/form-data; boundary = a'],
    ['another multipart subtype', 415, buildMultipartBody(), 'multipart/mixed; boundary=boundary'],
    ['no closing boundary', 400, buildMultipartBody().replace('--boundary--', '')],
    ['a malformed part header', 400, buildMultipartBody().replace('Content-', ' \0')],
    ['no parts', 422, buildMultipartBody([])],
    ['two files', 400, buildMultipartBody([{}, {}])],
    ['no field name', 400, buildWithDisposition('filename="id.pdf"')],
    ['another field name', 400, buildWithDisposition('name="other"; filename="id.pdf"')],
    ['a text field instead of a file', 422, buildWithDisposition('name="file"')],
    ['a deeply nested field name', 400, buildWithDisposition(`name="a${'[a]'.repeat(2000)}"`)],
    ['NUL in the file name', 400, buildWithDisposition(`name="file"; filename*=utf-8''a%00.pdf`)],
  ])('with %s gives %i', async (_description, expectedStatus, body, type = MULTIPART_TYPE) => {
    const user = await createNewUser();

    const response = await user.api.post('/files').type(type).send(body);

    expect(response.status).toBe(expectedStatus);
  });
});

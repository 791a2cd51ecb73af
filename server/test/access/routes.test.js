import { describe, expect, it, onTestFinished } from 'vitest';

import { ACCESS_POLICY, Access } from '../../src/common/access.js';
import { HealthController } from '../../src/health/health.controller.js';
import { createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { ACCESS_TABLE } from './support/access-table.js';
import { createFixtureGetter } from './support/fixtures.js';
import { ROUTES } from './support/operations.js';
import { prepareValidRequest, sendRequest } from './support/valid-requests.js';

setUpServer();

function listServedRoutes() {
  const { stack } = server.app.getHttpAdapter().getInstance().router;
  return stack
    .filter(({ route }) => route)
    .flatMap(({ route: { methods, path } }) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
      ),
    );
}

async function getStatusesByCaller(route) {
  const getFixture = createFixtureGetter();
  const callerNames = Object.keys(ACCESS_TABLE[route]);
  const requests = await Promise.all(
    callerNames.map((callerName) => prepareValidRequest(route, callerName, getFixture)),
  );
  const statusesByCaller = {};
  for (const [index, callerName] of callerNames.entries()) {
    statusesByCaller[callerName] = (await sendRequest(requests[index])).status;
  }
  return statusesByCaller;
}

describe('the routes of openapi.json', () => {
  it('are those that the server serves', () => {
    expect(listServedRoutes().toSorted()).toEqual(ROUTES.toSorted());
  });

  it('each have a row in the access table', () => {
    expect(Object.keys(ACCESS_TABLE).toSorted()).toEqual(ROUTES.toSorted());
  });
});

describe('access', () => {
  it.each(Object.keys(ACCESS_TABLE))('to %s follows the access table', async (route) => {
    expect(await getStatusesByCaller(route)).toEqual(ACCESS_TABLE[route]);
  });

  it('is denied to a route without a policy', async () => {
    const verifier = await createVerifier();
    const handler = HealthController.prototype.getHealth;
    Reflect.deleteMetadata(ACCESS_POLICY, handler);
    onTestFinished(() => Reflect.defineMetadata(ACCESS_POLICY, Access.PUBLIC, handler));

    const response = await verifier.api.get('/health');

    expect(response.status).toBe(403);
  });
});

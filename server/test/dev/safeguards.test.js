import { describe, expect, it } from 'vitest';

import { addDemoRoutes, allowBrowserPreview } from '../../dev/demo-routes.js';
import { getInboxSmtpPort } from '../../dev/mail-inbox.js';
import { DEMO_ACCOUNTS } from '../../dev/seed/demo-people.js';
import { createApiClient } from '../support/api-client.js';
import { setUpServer } from '../support/set-up-server.js';

setUpServer({
  configureApp(app) {
    allowBrowserPreview(app);
    addDemoRoutes(app, () => '012345');
  },
});

async function getAllowedOrigin(origin) {
  const { headers } = await createApiClient()
    .get('/health')
    .set({ Host: 'laptop.test:3000', Origin: origin });
  return headers['access-control-allow-origin'];
}

describe('the development server', () => {
  it.each(['http://localhost:8081', 'http://127.0.0.1:8081', 'http://laptop.test:8081'])(
    'allows the preview at %s',
    async (origin) => {
      expect(await getAllowedOrigin(origin)).toBe(origin);
    },
  );

  it.each(['https://example.com', 'http://localhost.example.com', 'null'])(
    'does not allow the origin %s',
    async (origin) => {
      expect(await getAllowedOrigin(origin)).toBeUndefined();
    },
  );

  it.each([
    [200, DEMO_ACCOUNTS[0].email],
    [404, 'developer@example.com'],
  ])('gives %i for the sign-in code of %s', async (expectedStatus, email) => {
    const { status } = await createApiClient().get('/dev/sign-in-code').query({ email });

    expect(status).toBe(expectedStatus);
  });

  it('refuses a remote SMTP_URL', () => {
    expect(() => getInboxSmtpPort('smtps://user:password@smtp.example.com:465')).toThrow(
      'SMTP_URL names smtp.example.com',
    );
  });
});

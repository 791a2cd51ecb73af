import { LOOPBACK_HOSTNAMES } from '../src/config/settings.js';
import { DEMO_ACCOUNTS } from './seed/demo-people.js';

const isPreviewOrigin = ({ headers, hostname }) =>
  [hostname, ...LOOPBACK_HOSTNAMES].includes(URL.parse(headers.origin)?.hostname);

/**
 * The browser preview runs on another port of this computer. Any other site stays refused, since
 * it could sign in to a demo account. A phone needs no CORS, so production has none.
 */
export function allowBrowserPreview(app) {
  app.enableCors((request, callback) =>
    callback(null, {
      origin: isPreviewOrigin(request),
      exposedHeaders: ['Retry-After'],
      maxAge: 600,
    }),
  );
}

/** Serves the dev entry point's one-tap accounts. */
export function addDemoRoutes(app, findSignInCode) {
  const router = app.getHttpAdapter();
  router.get('/dev/accounts', (_request, response) => response.json(DEMO_ACCOUNTS));
  router.get('/dev/sign-in-code', ({ query }, response) => {
    const isDemoAccount = DEMO_ACCOUNTS.some(({ email }) => email === query.email);
    const code = isDemoAccount ? findSignInCode(query.email) : undefined;
    response.status(code ? 200 : 404).json({ code });
  });
}

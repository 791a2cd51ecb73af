import { DEMO_ACCOUNTS } from './seed/demo-people.js';

/** The browser preview runs on another origin. A phone needs no CORS, so production has none. */
export function allowBrowserPreview(app) {
  app.enableCors({ exposedHeaders: ['Retry-After'], maxAge: 600 });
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

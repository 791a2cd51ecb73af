import { test as baseTest, expect } from '@playwright/test';

import { findChromium } from './findChromium.js';
import { allowBrowserPreview, server, SocketPushGateway, TasksService } from './server.js';
import { waitForQueuedTasks } from './tasks.js';
import { API_URL } from './webExport.js';

const PINO_ERROR_LEVEL = 50;

// Chromium itself logs each refused or disconnected request, although the app handles it.
const HANDLED_REQUEST_FAILURE =
  /^Failed to load resource: .*status of 4\d\d|net::ERR_(INTERNET_DISCONNECTED|CONNECTION_REFUSED)/;

const createSessionState = ({ id, token }) => ({
  cookies: [],
  origins: [
    {
      origin: process.env.E2E_APP_URL,
      localStorage: [
        { name: 'fantail.sessionToken', value: token },
        { name: 'userId', value: id },
      ],
    },
  ],
});

function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !HANDLED_REQUEST_FAILURE.test(message.text())) {
      errors.push(message.text());
    }
  });
}

const listServerErrors = () =>
  server.logLines.map((line) => JSON.parse(line)).filter(({ level }) => level >= PINO_ERROR_LEVEL);

export const test = baseTest.extend({
  /** Each worker runs its own server, with its own database and SMTP catcher. */
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      await server.start(process.env.E2E_TEMPLATE_URL, {
        PushGateway: SocketPushGateway,
        configureApp: allowBrowserPreview,
      });
      await server.app.get(TasksService).startWorkers();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ serverUrl }, provide) => {
      await provide({
        executablePath: findChromium(),
        args: [`--host-resolver-rules=MAP ${new URL(API_URL).host} ${new URL(serverUrl).host}`],
      });
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(user, contextOptions)` resolves to a page in a new browser context, which is one
   * device. It is signed in as `user` if one is given.
   */
  openApp: async ({ browser }, provide) => {
    const browserErrors = [];
    await server.reset();

    await provide(async (user, contextOptions) => {
      const storageState = user && createSessionState(user);
      const context = await browser.newContext({ storageState, ...contextOptions });
      collectErrors(context, browserErrors);
      await context.clock.setSystemTime(server.clock.getCurrentTime());
      const page = await context.newPage();
      await page.goto(process.env.E2E_APP_URL);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    await waitForQueuedTasks();
    expect(browserErrors, 'page and console errors').toEqual([]);
    expect(listServerErrors(), 'errors in the server log').toEqual([]);
  },

  /** `setTime(instant)` moves the clocks of the server and of every open device. */
  setTime: async ({ browser }, provide) => {
    await provide(async (instant) => {
      server.clock.setTime(instant);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(instant)));
    });
  },
});

import { getButton, getTextbox } from '../support/controls.js';
import { test } from '../support/fixtures.js';
import { createTeacher } from '../support/server.js';
import { enterCode, requestCode } from '../support/signIn.js';
import { createApiClient, LONG_EMAIL } from './support/data.js';
import {
  captureFailedSubmit,
  captureInvalidForm,
  captureOffline,
  captureQueryStates,
  captureText,
  goBack,
  restartWithoutCache,
  routeApi,
  tapButton,
} from './support/states.js';

const MAX_CODE_ATTEMPTS = 5;

test('welcome and code', async ({ openApp }) => {
  const page = await openApp();
  const submitButton = getButton(page, 'Email me a code');
  await captureText(page, '1-sign-in/welcome', 'Sign in or join');
  await captureOffline(page, '1-sign-in/welcome');
  await getTextbox(page, 'Email').fill('mere@example');
  await captureInvalidForm(page, '1-sign-in/welcome-invalid', submitButton);
  await getTextbox(page, 'Email').fill('mere@example.com');
  await captureFailedSubmit(page, '1-sign-in/welcome-error', '/auth/request', submitButton);

  await tapButton(page, 'How we look after your information');
  await captureText(page, '1-sign-in/privacy-notice', 'Privacy');
  await goBack(page);

  const code = await requestCode(page, LONG_EMAIL);
  await captureText(page, '1-sign-in/code', 'Check your email');
  await captureOffline(page, '1-sign-in/code');
  const wrongCode = code === '482915' ? '482916' : '482915';
  await enterCode(page, wrongCode);
  await captureText(page, '1-sign-in/code-invalid', 'That code isn’t right');

  for (let attemptCount = 1; attemptCount < MAX_CODE_ATTEMPTS; attemptCount += 1) {
    await createApiClient().post('/auth/verify').send({ email: LONG_EMAIL, code: wrongCode });
  }
  await enterCode(page, code);
  await captureText(page, '1-sign-in/code-locked', 'You can try again in');
  await goBack(page);
  await submitButton.tap();
  await captureText(page, '1-sign-in/welcome-locked', 'You can try again in');
});

test('account loading', async ({ openApp }) => {
  const page = await openApp(await createTeacher());
  await captureQueryStates(page, '1-sign-in/account', '/me', () => restartWithoutCache(page));
});

test('error boundary', async ({ openApp }) => {
  const page = await openApp(await createTeacher());
  // eslint-disable-next-line no-console -- React logs the error that the malformed job causes.
  await page.addInitScript(() => (console.error = () => {}));
  const items = [{ id: 'malformed', openShifts: [{ workDate: '2027-02-04' }] }];
  await routeApi(page, '/jobs', (route) => route.fulfill({ json: { items, nextCursor: null } }));
  await restartWithoutCache(page);
  await captureText(page, '1-sign-in/error-boundary', 'Back to Fantail');
});

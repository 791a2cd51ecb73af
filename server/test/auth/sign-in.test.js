import crypto from 'node:crypto';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { computeHash } from '../../src/common/hashing.js';
import { signInChallenges } from '../../src/database/tables/index.js';
import { Queue } from '../../src/tasks/queues.js';
import { countStatuses, createApiClient, readBody } from '../support/api-client.js';
import { createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runScheduledTask } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

const EMAIL = 'aroha@example.com';

// Each test has its own client address, and so its own count of sign-in calls.
let testCount = 0;
beforeEach(() => {
  testCount += 1;
});

const sendAuthCall = (path, body) =>
  createApiClient().post(path).set('X-Forwarded-For', `192.0.2.${testCount}`).send(body);
const sendRequest = (email = EMAIL) => sendAuthCall('/auth/request', { email });
const sendVerify = (code, email = EMAIL) => sendAuthCall('/auth/verify', { email, code });

async function requestCode() {
  await readBody(sendRequest());
  return server.mailCatcher.findSignInCode(EMAIL);
}

function sendWrongCodes(count) {
  const wrongCode = server.mailCatcher.findSignInCode(EMAIL) === '000000' ? '000001' : '000000';
  return countStatuses(Array.from({ length: count }, () => sendVerify(wrongCode)));
}

const sendRequests = (count) => countStatuses(Array.from({ length: count }, () => sendRequest()));

describe('requesting a code', () => {
  it('answers the same whether or not the account exists', async () => {
    const teacher = await createTeacher();

    const responses = [await sendRequest(teacher.email), await sendRequest(EMAIL)];

    expect(responses).toMatchObject(Array(2).fill({ status: 204, text: '' }));
  });

  it('trims and lower-cases the email', async () => {
    await sendRequest('  Aroha@Example.COM ');

    expect(server.mailCatcher.findSignInCode(EMAIL)).toMatch(/^\d{6}$/);
  });

  it('keeps the leading zero of a code', async () => {
    vi.spyOn(crypto, 'randomInt').mockReturnValueOnce(12_345);

    expect(await requestCode()).toBe('012345');
  });

  it('stores neither the email, the code nor an unkeyed hash of it', async () => {
    const code = await requestCode();

    const storedText = JSON.stringify(await server.orm.select().from(signInChallenges));

    expect(storedText).toContain('codeHash');
    expect([EMAIL, code, computeHash(code)].filter((text) => storedText.includes(text))).toEqual(
      [],
    );
  });

  it('gives 503 while the SMTP server is down', async () => {
    await server.mailCatcher.stop();
    onTestFinished(() => server.mailCatcher.start());

    const { body } = await sendRequest();

    expect(body).toMatchObject({ statusCode: 503, code: 'email_unavailable' });
  });

  it('gives 503 with its own code when the SMTP server refuses the address', async () => {
    server.mailCatcher.refusals.set(EMAIL, 550);

    const { body } = await sendRequest();

    expect(body).toMatchObject({ statusCode: 503, code: 'email_rejected' });
  });

  it('keeps the previous code valid when the email fails', async () => {
    const code = await requestCode();
    server.mailCatcher.refusals.set(EMAIL, 451);

    await sendRequest();

    expect((await sendVerify(code)).status).toBe(200);
  });

  it('allows an email five requests, even in parallel', async () => {
    expect(await sendRequests(8)).toEqual({ 204: 5, 429: 3 });
  });

  it('allows more requests after 15 minutes', async () => {
    await sendRequests(5);

    server.clock.advanceTime({ minutes: 15 });

    expect((await sendRequest()).status).toBe(204);
  });

  it('does not count the requests made during an SMTP outage', async () => {
    server.mailCatcher.refusals.set(EMAIL, 451);
    await sendRequests(5);

    server.mailCatcher.refusals.clear();

    expect((await sendRequest()).status).toBe(204);
  });
});

describe('verifying a code', () => {
  it('opens a session for a new user without a role', async () => {
    const { token } = await readBody(sendVerify(await requestCode()));

    const user = await readBody(createApiClient(token).get('/me'));

    expect(user).toMatchObject({ email: EMAIL, role: null });
  });

  it('signs in to the existing account however the email is typed', async () => {
    const teacher = await createTeacher({ email: EMAIL });

    const { user } = await readBody(sendVerify(await requestCode(), ' AROHA@example.com'));

    expect(user).toMatchObject({ id: teacher.id, role: 'teacher' });
  });

  it('accepts a code with spaces', async () => {
    const code = await requestCode();

    expect((await sendVerify(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  it.each([
    [200, 599],
    [401, 600],
  ])('gives %i after %i seconds', async (expectedStatus, seconds) => {
    const code = await requestCode();

    server.clock.advanceTime({ seconds });

    expect((await sendVerify(code)).status).toBe(expectedStatus);
  });

  it('accepts a code once, even in parallel', async () => {
    const code = await requestCode();

    const statusCounts = await countStatuses(Array.from({ length: 5 }, () => sendVerify(code)));

    expect(statusCounts).toEqual({ 200: 1, 401: 4 });
  });

  it('refuses a code that a new one has replaced', async () => {
    vi.spyOn(crypto, 'randomInt').mockReturnValueOnce(111_111).mockReturnValueOnce(222_222);
    await requestCode();
    await requestCode();

    const { body } = await sendVerify('111111');

    expect(body).toMatchObject({ statusCode: 401, code: 'invalid_code' });
  });

  it("refuses another email's code", async () => {
    const code = await requestCode();

    expect((await sendVerify(code, 'other@example.com')).status).toBe(401);
  });
});

describe('the lockout', () => {
  it('does not start after four failures', async () => {
    const code = await requestCode();

    await sendWrongCodes(4);

    expect((await sendVerify(code)).status).toBe(200);
  });

  it('gives parallel guesses five tries in total', async () => {
    await requestCode();

    expect(await sendWrongCodes(20)).toEqual({ 401: 5, 429: 15 });
  });

  it('refuses the right code after five failures', async () => {
    const code = await requestCode();
    await sendWrongCodes(5);

    const { body } = await sendVerify(code);

    expect(body).toMatchObject({ statusCode: 429, code: 'sign_in_locked' });
  });

  it('refuses a request for a code, with the time remaining', async () => {
    await sendWrongCodes(5);
    server.clock.advanceTime({ minutes: 5 });

    const response = await sendRequest();

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '600' } });
  });

  it('keeps counting failures across a new code', async () => {
    await sendWrongCodes(4);

    await requestCode();

    expect(await sendWrongCodes(2)).toEqual({ 401: 1, 429: 1 });
  });

  it('ends after 15 minutes', async () => {
    await sendWrongCodes(5);

    server.clock.advanceTime({ minutes: 15 });

    expect((await sendVerify(await requestCode())).status).toBe(200);
  });

  it('survives the deletion of expired credentials', async () => {
    await sendWrongCodes(5);

    await runScheduledTask(Queue.DELETE_EXPIRED_CREDENTIALS);

    expect((await sendRequest()).status).toBe(429);
  });

  it('does not affect another email', async () => {
    await sendWrongCodes(5);

    expect((await sendRequest('other@example.com')).status).toBe(204);
  });

  it('does not affect a signed-in device', async () => {
    const teacher = await createTeacher({ email: EMAIL });

    await sendWrongCodes(5);

    expect((await teacher.api.get('/me')).status).toBe(200);
  });
});

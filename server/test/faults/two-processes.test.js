import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { inviteTeacher, publishJob } from '../support/jobs.js';
import { listNotifications } from '../support/notifications.js';
import { createAdmin, createTeacher, createVerifier } from '../support/people.js';
import { server } from '../support/test-server.js';
import { ServerProcess } from './support/server-process.js';
import { openSocket, recordEvents } from './support/sockets.js';

const firstProcess = new ServerProcess();
const secondProcess = new ServerProcess();

// The database is not emptied between tests, because the workers keep running.
beforeAll(async () => {
  await server.start(inject('templateUrl'));
  await Promise.all([firstProcess.start(), secondProcess.start()]);
});

afterAll(async () => {
  await Promise.all([firstProcess.stop(), secondProcess.stop()]);
  await server.stop();
});

describe('an event', () => {
  it('reaches a job room on the other process', async () => {
    const admin = firstProcess.bindUser(await createAdmin());
    const socket = await openSocket(secondProcess, await createTeacher());
    const job = await publishJob(admin);
    await socket.emitWithAck('jobs:watch', { jobIds: [job.id] });
    const events = recordEvents(socket, 'question:new');

    await readBody(admin.api.post(`/jobs/${job.id}/questions`).send({ text: 'Any questions?' }));

    await expect.poll(() => events).toEqual([{ jobId: job.id }]);
  });

  it("from either process's worker reaches the sockets of both", async () => {
    const teacher = await createTeacher();
    const firstEvents = recordEvents(await openSocket(firstProcess, teacher), 'job:new');
    const secondEvents = recordEvents(await openSocket(secondProcess, teacher), 'job:new');

    const job = await publishJob(firstProcess.bindUser(await createAdmin()));

    await expect.poll(() => firstEvents).toContainEqual({ jobId: job.id });
    await expect.poll(() => secondEvents).toContainEqual({ jobId: job.id });
  });
});

describe('a push', () => {
  it('is acknowledged by a device that is connected to another process', async () => {
    const admin = firstProcess.bindUser(await createAdmin());
    const teacher = await createTeacher({ notifyEmail: false });
    await readBody(teacher.api.put('/me/push-token').send({ pushToken: teacher.id }));
    // `server` has no workers, so the sender is always another process.
    const socket = await openSocket(server, teacher);
    socket.on('push', (_message, acknowledge) => acknowledge(true));

    await inviteTeacher(admin, await publishJob(admin), teacher);

    await expect
      .poll(async () => (await listNotifications(teacher)).find(({ kind }) => kind === 'invited'))
      .toMatchObject({ deliveries: [{ channel: 'push', status: 'sent' }] });
  });
});

describe('a lockout', () => {
  it('allows five parallel guesses in total across both processes', async () => {
    const { email } = await createTeacher();
    await readBody(firstProcess.api.post('/auth/request').send({ email }));
    const code = server.mailCatcher.findSignInCode(email) === '000000' ? '111111' : '000000';
    const sendGuesses = ({ api }) =>
      Array.from({ length: 6 }, () => api.post('/auth/verify').send({ email, code }));

    const responses = await Promise.all([firstProcess, secondProcess].flatMap(sendGuesses));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([
      ...Array(5).fill(401),
      ...Array(7).fill(429),
    ]);
  });
});

describe('revocation on one process', () => {
  it.each([
    ['signing out', 401, ({ teacher }) => teacher.api.post('/auth/sign-out')],
    ['deletion', 401, ({ teacher }) => teacher.api.delete('/me')],
    [
      'suspension',
      403,
      ({ teacher, verifier }) =>
        verifier.api.post(`/verification/users/${teacher.id}/suspend`).send({ note: 'Call us.' }),
    ],
  ])(
    'by %s closes the socket and gives %i on the other',
    async (_cause, expectedStatus, revokeAccess) => {
      const teacher = firstProcess.bindUser(await createTeacher());
      const verifier = firstProcess.bindUser(await createVerifier());
      const disconnectReasons = recordEvents(
        await openSocket(secondProcess, teacher),
        'disconnect',
      );

      await readBody(revokeAccess({ teacher, verifier }));

      const response = await secondProcess.bindUser(teacher).api.get('/jobs');
      expect(response.status).toBe(expectedStatus);
      await expect.poll(() => disconnectReasons).toEqual(['io server disconnect']);
    },
  );
});

import { describe, expect, it } from 'vitest';

import { sessions } from '../../src/database/tables/index.js';
import { Queue } from '../../src/tasks/queues.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { createSession, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runScheduledTask } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

const getSessionStatus = async (user) => (await user.api.get('/me')).status;

const listSessions = () => server.orm.select().from(sessions);

describe('a session', () => {
  it('is stored without its token', async () => {
    const teacher = await createTeacher();

    const [session] = await listSessions();

    expect(Object.values(session)).not.toContain(teacher.token);
  });

  it('cannot be used through its stored hash', async () => {
    await createTeacher();
    const [{ tokenHash }] = await listSessions();

    const { body } = await createApiClient(tokenHash).get('/me');

    expect(body).toMatchObject({ statusCode: 401, code: 'unauthenticated' });
  });

  it('expires after 90 days without use', async () => {
    const teacher = await createTeacher();

    server.clock.advanceTime({ days: 90 });

    expect(await getSessionStatus(teacher)).toBe(401);
  });

  it('is extended by use', async () => {
    const teacher = await createTeacher();
    server.clock.advanceTime({ days: 89 });
    await teacher.api.get('/me');

    server.clock.advanceTime({ days: 89 });

    expect(await getSessionStatus(teacher)).toBe(200);
  });

  it('is deleted only once it has expired', async () => {
    await createTeacher();
    server.clock.advanceTime({ days: 1 });
    const recentTeacher = await createTeacher();
    server.clock.advanceTime({ days: 89 });

    await runScheduledTask(Queue.DELETE_EXPIRED_CREDENTIALS);

    expect(await listSessions()).toMatchObject([{ userId: recentTeacher.id }]);
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const teacher = await createTeacher();

    await readBody(teacher.api.post('/auth/sign-out'));

    expect(await getSessionStatus(teacher)).toBe(401);
  });

  it("leaves the user's other devices signed in", async () => {
    const teacher = await createTeacher();
    const otherDevice = await createSession(teacher);

    await readBody(teacher.api.post('/auth/sign-out'));

    expect(await getSessionStatus(otherDevice)).toBe(200);
  });
});

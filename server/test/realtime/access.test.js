import { describe, expect, it, vi } from 'vitest';

import { SessionsService } from '../../src/auth/sessions.service.js';
import { readBody } from '../support/api-client.js';
import { createMatchedJob } from '../support/deliveries.js';
import {
  createAdmin,
  createColleague,
  createNewUser,
  createSession,
  createTeacher,
  createVerifier,
  setPreference,
} from '../support/people.js';
import { askQuestion } from '../support/questions.js';
import { setUpServer } from '../support/set-up-server.js';
import { connectSocket, flushEvents, watchJobs } from '../support/sockets.js';
import { server } from '../support/test-server.js';
import { suspendUser } from '../support/verification.js';

setUpServer();

describe('connecting a socket', () => {
  it.each([
    ['teacher', createTeacher],
    ['admin', createAdmin],
  ])('succeeds for a verified %s', async (_role, createUser) => {
    const socket = await connectSocket(await createUser());

    expect(socket.connected).toBe(true);
  });

  it.each([undefined, '', 'unknown-token', 42, {}])(
    'is unauthenticated with token=%j',
    async (token) => {
      await expect(connectSocket({ token })).rejects.toThrow('unauthenticated');
    },
  );

  it.each([
    ['a user without a role', () => createNewUser()],
    ['a pending teacher', () => createTeacher({ status: 'pending' })],
    ['a suspended admin', () => createAdmin({ status: 'suspended' })],
    ['a verifier', () => createVerifier()],
  ])('is forbidden for %s', async (_caller, createUser) => {
    const user = await createUser();

    await expect(connectSocket(user)).rejects.toThrow('forbidden');
  });

  it('gives service_unavailable when the session cannot be read', async () => {
    const teacher = await createTeacher();
    vi.spyOn(server.app.get(SessionsService), 'findAccount').mockRejectedValueOnce(
      new Error('Injected failure'),
    );

    await expect(connectSocket(teacher)).rejects.toThrow('service_unavailable');
  });
});

describe("joining a job's room", () => {
  it.each(['teacher', 'admin'])('succeeds for the %s who can read the job', async (role) => {
    const { job, ...users } = await createMatchedJob();
    const socket = await connectSocket(users[role]);

    expect(await watchJobs(socket, [job])).toEqual([job.id]);
  });

  it.each([
    ['a teacher outside the radius', () => createTeacher({ distanceKm: 30 })],
    ["another organisation's admin", () => createAdmin()],
  ])('gives no events to %s', async (_caller, createUser) => {
    const { teacher, job } = await createMatchedJob();
    const socket = await connectSocket(await createUser());
    await watchJobs(socket, [job]);

    await askQuestion(teacher, job);

    expect(await flushEvents(socket)).toEqual([]);
  });

  it('leaves the rooms that the next request omits', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectSocket(teacher);
    await watchJobs(socket, [job]);

    await watchJobs(socket, []);

    await askQuestion(admin, job);
    expect(await flushEvents(socket)).toEqual([]);
  });

  it('disconnects a socket whose session has expired since it connected', async () => {
    const { admin, job } = await createMatchedJob();
    const socket = await connectSocket(admin);
    server.clock.advanceTime({ days: 91 });

    await expect(watchJobs(socket, [job])).rejects.toThrow('disconnected');
  });

  it('disconnects a socket that sends a malformed id', async () => {
    const socket = await connectSocket(await createTeacher());

    await expect(watchJobs(socket, [{ id: 'not-an-id' }])).rejects.toThrow('disconnected');
  });
});

describe('ending access', () => {
  it('disconnects the device that signs out, and no other', async () => {
    const teacher = await createTeacher();
    const socket = await connectSocket(teacher);
    const otherSocket = await connectSocket(await createSession(teacher));

    await readBody(teacher.api.post('/auth/sign-out'));

    await expect.poll(() => socket.connected).toBe(false);
    expect(await watchJobs(otherSocket, [])).toEqual([]);
  });

  it('disconnects a suspended teacher', async () => {
    const teacher = await createTeacher();
    const socket = await connectSocket(teacher);

    await suspendUser(teacher);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('disconnects an admin who is removed from the team', async () => {
    const admin = await createAdmin();
    const colleague = await createColleague(admin);
    const socket = await connectSocket(colleague);

    await readBody(admin.api.delete(`/team/members/${colleague.id}`));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("disconnects a deleted account's other devices", async () => {
    const teacher = await createTeacher();
    const socket = await connectSocket(await createSession(teacher));

    await readBody(teacher.api.delete('/me'));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("stops a blocked teacher's events for the organisation's jobs", async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectSocket(teacher);
    await watchJobs(socket, [job]);

    await setPreference(admin, teacher, 'blocked');

    await flushEvents(socket);
    await askQuestion(admin, job);
    expect(await flushEvents(socket)).toEqual([]);
  });
});

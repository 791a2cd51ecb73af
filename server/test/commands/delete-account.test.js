import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { runCommand } from '../support/commands.js';
import { createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { connectSocket } from '../support/sockets.js';
import { listPeople } from '../support/verification.js';

setUpServer();

describe('the account:delete command', { timeout: 60_000 }, () => {
  it('deletes only the user with that id', async () => {
    const teacher = await createTeacher();
    const otherTeacher = await createTeacher();

    await runCommand('delete-account', teacher.id);

    expect(await listPeople(await createVerifier())).toMatchObject([{ id: otherTeacher.id }]);
  });

  it("closes the user's socket on a running server", async () => {
    const teacher = await createTeacher();
    const socket = await connectSocket(teacher);

    await runCommand('delete-account', teacher.id);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('exits with the id when no user has it', async () => {
    const userId = randomUUID();

    await expect(runCommand('delete-account', userId)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`User ${userId} was not found`),
    });
  });

  it('exits with its usage when given an email', async () => {
    await expect(runCommand('delete-account', 'mere@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage: npm run account:delete -- USER_ID'),
    });
  });
});

import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';

import { createTeacher } from '../support/people.js';
import { server } from '../support/test-server.js';
import { ServerProcess } from './support/server-process.js';
import { openSocket } from './support/sockets.js';

const NESTED_ARRAYS = '['.repeat(40_000) + ']'.repeat(40_000);
const UNKNOWN_PACKET_TYPE = '9';

// A real process, because the test runner would intercept the exception that ends one.
const serverProcess = new ServerProcess();

beforeAll(async () => {
  await server.start(inject('templateUrl'));
  await serverProcess.start();
});

afterAll(async () => {
  await serverProcess.stop();
  await server.stop();
});

/** Sends raw Socket.IO packets, then one that makes the server close the connection. */
function sendPackets(socket, packets) {
  const { engine } = socket.io.reconnection(false);
  [...packets, UNKNOWN_PACKET_TYPE].forEach((packet) => engine.send(packet));
  return new Promise((resolve) => engine.once('close', resolve));
}

describe('the server keeps serving sockets', () => {
  it.each([
    ['no payload', '2["jobs:watch"]'],
    ['a null payload', '21["jobs:watch",null]'],
    ['jobIds of the wrong type', '21["jobs:watch",{"jobIds":7}]'],
    ['a malformed id', '21["jobs:watch",{"jobIds":["a\\u0000b"]}]'],
    ['an acknowledgement that is no function', '2["jobs:watch",{"jobIds":[]},"text"]'],
    ['deep nesting', `21["jobs:watch",{"jobIds":${NESTED_ARRAYS}}]`],
    ['too many bytes', `2["jobs:watch","${'x'.repeat(200_000)}"]`],
    ['truncated JSON', '2["jobs:watch",{'],
    ['the event name error', '2["error",null]'],
    ['an object as the event name', '2[{"toString":1}]'],
    ['an unknown acknowledgement id', '399[true]'],
    ['an unknown namespace', '0/unknown,'],
    ['an unannounced attachment', Buffer.from([0])],
    ['deep nesting and an attachment', `51-["jobs:watch",${NESTED_ARRAYS}]`, Buffer.from([0])],
    ['a token of the wrong type', '1', '0{"token":{"length":1}}'],
  ])('after a message with %s', async (_description, ...packets) => {
    const teacher = await createTeacher();

    await sendPackets(await openSocket(serverProcess, teacher), packets);

    const socket = await openSocket(serverProcess, teacher);
    expect(await socket.emitWithAck('jobs:watch', { jobIds: [] })).toEqual({ jobIds: [] });
    expect(serverProcess.logText).not.toContain('Unhandled rejection');
  });
});

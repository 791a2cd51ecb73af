import { rm, writeFile } from 'node:fs/promises';

import { beforeEach, describe, expect, it } from 'vitest';

import { files } from '../../src/database/tables/index.js';
import { createNewUser } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

const sendUpload = (user) =>
  user.api.post('/files').attach('file', Buffer.from('%PDF-1.7'), 'id.pdf');

describe('an upload to a file store that cannot be written', () => {
  // A regular file at the directory's path fails for root too, which permissions would not.
  beforeEach(() => writeFile(server.settings.FILE_STORAGE_DIRECTORY, ''));

  it('gives 503 with the cause', async () => {
    const response = await sendUpload(await createNewUser());

    expect(response.body).toEqual({
      statusCode: 503,
      code: 'file_store_unavailable',
      message: 'The file store failed with ENOTDIR',
    });
  });

  it('leaves no record', async () => {
    await sendUpload(await createNewUser());

    expect(await server.orm.$count(files)).toBe(0);
  });

  it('succeeds when retried after the store is repaired', async () => {
    const user = await createNewUser();
    await sendUpload(user);
    await rm(server.settings.FILE_STORAGE_DIRECTORY);

    const response = await sendUpload(user);

    expect(response.status).toBe(201);
  });
});

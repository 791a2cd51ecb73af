import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { Queue } from '../../src/tasks/queues.js';
import { readBody } from '../support/api-client.js';
import {
  createImage,
  listStoredFilePaths,
  PDF_CONTENT,
  sendFile,
  uploadFile,
  uploadPhoto,
} from '../support/files.js';
import { attachDocument, updateProfile } from '../support/onboarding.js';
import { createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runScheduledTask } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

const MEGABYTE = 1024 * 1024;

let user;

beforeEach(async () => {
  user = await createTeacher();
});

const createPdfOfLength = (byteLength) => Buffer.concat([PDF_CONTENT], byteLength);

const downloadFile = (file) => readBody(user.api.get(`/files/${file.id}`).responseType('blob'));

const sendFiles = (fileCount) =>
  Promise.all(Array.from({ length: fileCount }, () => sendFile(user)));

describe('the type of an upload', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'is image/%s by content, despite a .pdf name',
    async (format) => {
      const content = await createImage().toFormat(format).toBuffer();

      const file = await uploadFile(user, content, 'scan.pdf');

      expect(file.contentType).toBe(`image/${format}`);
    },
  );

  it.each([
    ['a Windows executable', Buffer.concat([Buffer.from('MZ')], 256)],
    ['a Linux executable', Buffer.concat([Buffer.from('\x7fELF')], 256)],
    ['an SVG image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ])('is refused for %s renamed to .pdf', async (_description, content) => {
    const { body } = await sendFile(user, content, 'passport.pdf');

    expect(body).toMatchObject({ statusCode: 422, code: 'file_type_unsupported' });
  });

  it('is refused for a truncated image', async () => {
    const content = await createImage().png().toBuffer();

    const { body } = await sendFile(user, content.subarray(0, 70), 'passport.png');

    expect(body).toMatchObject({ statusCode: 422, code: 'file_unreadable' });
  });
});

describe('the size of an upload', () => {
  it('is refused at zero bytes', async () => {
    const { body } = await sendFile(user, Buffer.alloc(0));

    expect(body).toMatchObject({ statusCode: 422, code: 'file_empty' });
  });

  it('is accepted at exactly 10 MB', async () => {
    const { status } = await sendFile(user, createPdfOfLength(10 * MEGABYTE));

    expect(status).toBe(201);
  });

  it.each([10 * MEGABYTE + 1, 11 * MEGABYTE])('is refused at %i bytes', async (byteLength) => {
    const { body } = await sendFile(user, createPdfOfLength(byteLength));

    expect(body).toMatchObject({ statusCode: 413, code: 'payload_too_large' });
  });

  it('is accepted at exactly 50 megapixels', async () => {
    const content = await createImage({ width: 10_000, height: 5000 }).png().toBuffer();

    const { status } = await sendFile(user, content, 'scan.png');

    expect(status).toBe(201);
  });

  it('is refused over 50 megapixels', async () => {
    const content = await createImage({ width: 10_000, height: 5001 }).png().toBuffer();

    const { body } = await sendFile(user, content, 'scan.png');

    expect(body).toMatchObject({ statusCode: 422, code: 'image_too_large' });
  });
});

describe('an uploaded file', () => {
  it('is required', async () => {
    const { body } = await user.api.post('/files').field('kind', 'id');

    expect(body).toMatchObject({ statusCode: 422, errors: [{ field: 'file' }] });
  });

  it.each(['Tūī’s vet.pdf', encodeURIComponent('Tūī’s vet.pdf')])(
    'keeps the macrons of the name %s',
    async (fileName) => {
      const file = await uploadFile(user, PDF_CONTENT, fileName);

      expect(file.name).toBe('Tūī’s vet.pdf');
    },
  );

  it('downloads unchanged if it is a PDF', async () => {
    const file = await uploadFile(user, PDF_CONTENT);

    expect(await downloadFile(file)).toEqual(PDF_CONTENT);
  });

  it('is encrypted at rest', async () => {
    await uploadFile(user, PDF_CONTENT);

    const [storedPath] = await listStoredFilePaths();

    expect(await readFile(storedPath, 'latin1')).not.toMatch(/%PDF-|Police vetting/);
  });

  it.each(['jpeg', 'png', 'webp'])('loses the EXIF data of a %s', async (format) => {
    const image = createImage()
      .withExif({ IFD0: { Artist: 'Mere Paki' } })
      .toFormat(format);
    const file = await uploadFile(user, await image.toBuffer());

    const { exif } = await sharp(await downloadFile(file)).metadata();

    expect(exif).toBeUndefined();
  });

  it('is rotated as its EXIF orientation said', async () => {
    const image = createImage({ width: 40, height: 20 }).withMetadata({ orientation: 6 }).jpeg();
    const file = await uploadFile(user, await image.toBuffer());

    const metadata = await sharp(await downloadFile(file)).metadata();

    expect(metadata).toMatchObject({ width: 20, height: 40 });
  });
});

describe('the daily upload limit', () => {
  it('refuses exactly one of 31 simultaneous uploads', async () => {
    const responses = await sendFiles(31);

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([
      { statusCode: 429, code: 'upload_limit_reached' },
    ]);
  });

  it('refuses a further upload before decoding it', async () => {
    await sendFiles(30);

    const { body } = await sendFile(user, Buffer.from('not an image'));

    expect(body.code).toBe('upload_limit_reached');
  });

  it('resets after 24 hours', async () => {
    await sendFiles(30);
    server.clock.advanceTime({ hours: 24 });

    const { status } = await sendFile(user);

    expect(status).toBe(201);
  });

  it('counts each user separately', async () => {
    await sendFiles(30);

    const { status } = await sendFile(await createTeacher());

    expect(status).toBe(201);
  });
});

describe('the clean-up of unattached files', () => {
  async function runCleanUpAfter(duration) {
    server.clock.advanceTime(duration);
    await runScheduledTask(Queue.DELETE_UNATTACHED_FILES);
  }

  it('deletes the record after 7 days', async () => {
    const file = await uploadFile(user);

    await runCleanUpAfter({ days: 7, minutes: 1 });

    expect((await user.api.get(`/files/${file.id}`)).status).toBe(404);
  });

  it('deletes the stored content after 7 days', async () => {
    await uploadFile(user);

    await runCleanUpAfter({ days: 7, minutes: 1 });

    expect(await listStoredFilePaths()).toEqual([]);
  });

  it('keeps a file that is under 7 days old', async () => {
    const file = await uploadFile(user);

    await runCleanUpAfter({ days: 6, hours: 23 });

    expect(await downloadFile(file)).toEqual(PDF_CONTENT);
  });

  it('keeps a document', async () => {
    const file = await attachDocument(user, 'police_vet');

    await runCleanUpAfter({ days: 8 });

    expect(await downloadFile(file)).toEqual(PDF_CONTENT);
  });

  it('keeps a profile photo', async () => {
    const photo = await uploadPhoto(user);
    await updateProfile(user, { teacher: { photoId: photo.id } });

    await runCleanUpAfter({ days: 8 });

    expect((await user.api.get(`/files/${photo.id}`)).status).toBe(200);
  });
});

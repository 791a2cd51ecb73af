import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { readBody } from './api-client.js';
import { server } from './test-server.js';

export const PDF_CONTENT = Buffer.from('%PDF-1.7\nPolice vetting result\n%%EOF\n');

/** Returns a sharp pipeline, to which the caller adds a format. */
export const createImage = ({ width = 40, height = 20 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export const sendFile = (user, content = PDF_CONTENT, fileName = 'document.pdf') =>
  user.api.post('/files').attach('file', content, fileName);

export const uploadFile = (user, content, fileName) => readBody(sendFile(user, content, fileName));

export const uploadPhoto = async (user) =>
  uploadFile(user, await createImage().jpeg().toBuffer(), 'photo.jpg');

export async function listStoredFilePaths() {
  const directory = server.settings.FILE_STORAGE_DIRECTORY;
  if (!existsSync(directory)) {
    return [];
  }
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));
}

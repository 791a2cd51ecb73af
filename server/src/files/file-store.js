import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Dependencies, Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { SETTINGS } from '../config/settings.js';

const CIPHER = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

const createStoreError = (cause) =>
  new ApiError(503, 'file_store_unavailable', `The file store failed with ${cause.code}`, {
    cause,
  });

/** Stores each file at `<ownerId>/<id>` as the IV, the authentication tag and the ciphertext. */
@Injectable()
@Dependencies(SETTINGS)
export class FileStore {
  constructor(settings) {
    this.rootDirectory = settings.FILE_STORAGE_DIRECTORY;
    this.key = Buffer.from(settings.FILE_ENCRYPTION_KEY, 'hex');
  }

  async writeContent({ id, ownerId }, content) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(CIPHER, this.key, iv).setAAD(Buffer.from(id));
    const ciphertext = Buffer.concat([cipher.update(content), cipher.final()]);
    const storedContent = Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
    try {
      await mkdir(this.#resolvePath(ownerId), { recursive: true, mode: 0o700 });
      await writeFile(this.#resolvePath(ownerId, id), storedContent, { mode: 0o600, flush: true });
    } catch (error) {
      throw createStoreError(error);
    }
  }

  async readContent({ id, ownerId }) {
    const storedContent = await readFile(this.#resolvePath(ownerId, id)).catch((error) => {
      throw createStoreError(error);
    });
    const headerLength = IV_LENGTH + TAG_LENGTH;
    const decipher = createDecipheriv(CIPHER, this.key, storedContent.subarray(0, IV_LENGTH))
      .setAAD(Buffer.from(id))
      .setAuthTag(storedContent.subarray(IV_LENGTH, headerLength));
    return Buffer.concat([decipher.update(storedContent.subarray(headerLength)), decipher.final()]);
  }

  deleteContent({ id, ownerId }) {
    return rm(this.#resolvePath(ownerId, id), { force: true });
  }

  deleteOwnerDirectory(ownerId) {
    return rm(this.#resolvePath(ownerId), { force: true, recursive: true });
  }

  #resolvePath(...segments) {
    return path.resolve(this.rootDirectory, ...segments);
  }
}

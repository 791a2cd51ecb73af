import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export const computeHash = (text) => createHash('sha256').update(text).digest('base64url');

/** `purpose` keeps a hash made for one use from being valid for another. */
export const computeKeyedHash = (secret, purpose, text) =>
  createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');

export const isEqualInConstantTime = (left, right) =>
  timingSafeEqual(Buffer.from(computeHash(left)), Buffer.from(computeHash(right)));

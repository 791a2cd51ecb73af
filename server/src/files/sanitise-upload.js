import { unescape } from 'node:querystring';

import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { FieldError } from '../common/api-error.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_NAME_LENGTH = 120;
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

function rejectUnreadableImage() {
  throw new FieldError('file', 'file is a damaged image', 'file_unreadable');
}

/** Re-encoding applies the EXIF orientation and then drops all metadata. */
async function removeMetadata(content) {
  // Phone cameras write JPEGs that decode with harmless warnings.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectUnreadableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new FieldError('file', `file has more than ${MAX_PIXEL_COUNT} pixels`, 'image_too_large');
  }
  return image
    .autoOrient()
    .jpeg({ quality: 90, force: false })
    .toBuffer()
    .catch(rejectUnreadableImage);
}

// React Native percent-encodes a part's file name.
const sanitiseName = (name) =>
  unescape(name).replace(/\p{C}/gu, '').trim().slice(-MAX_NAME_LENGTH).toWellFormed();

/** Types an upload by its content, whatever its name and declared type say. */
export async function sanitiseUpload(upload) {
  if (!upload) {
    throw new FieldError('file', 'The multipart field file is required');
  }
  if (upload.size === 0) {
    throw new FieldError('file', 'file is empty', 'file_empty');
  }
  const contentType = (await fileTypeFromBuffer(upload.buffer))?.mime;
  const isImage = IMAGE_TYPES.includes(contentType);
  if (!isImage && contentType !== 'application/pdf') {
    throw new FieldError('file', 'file is not a PDF, JPEG, PNG or WebP', 'file_type_unsupported');
  }
  return {
    name: sanitiseName(upload.originalname),
    contentType,
    content: isImage ? await removeMetadata(upload.buffer) : upload.buffer,
  };
}

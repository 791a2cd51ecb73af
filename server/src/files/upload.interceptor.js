import { BadRequestException, HttpException } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';

import { MAX_FILE_BYTES } from './sanitise-upload.js';

const UPLOAD_OPTIONS = {
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 1024 },
};

/** Reads the field `file`. Nest maps only the parser errors that it knows, and the rest give 500. */
export class UploadInterceptor extends FileInterceptor('file', UPLOAD_OPTIONS) {
  intercept(context, next) {
    return super.intercept(context, next).catch((error) => {
      throw error instanceof HttpException ? error : new BadRequestException(error.message);
    });
  }
}

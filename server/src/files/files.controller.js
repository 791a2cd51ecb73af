import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { fileSchema } from '../users/users.schemas.js';
import { FilesService } from './files.service.js';
import { MAX_FILE_BYTES } from './sanitise-upload.js';

const UPLOAD_OPTIONS = {
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 1024 },
};

@Controller('files')
@Dependencies(FilesService)
export class FilesController {
  constructor(filesService) {
    this.filesService = filesService;
  }

  @Post()
  @Endpoint({
    summary: 'Upload a PDF or an image',
    access: Access.SIGNED_IN,
    status: 201,
    response: fileSchema,
  })
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @UseInterceptors(FileInterceptor('file', UPLOAD_OPTIONS))
  @Bind(CurrentAccount(), UploadedFile())
  uploadFile(account, upload) {
    return this.filesService.uploadFile(account, upload);
  }

  @Get(':id')
  @Endpoint({ summary: "Get a file's content", access: Access.SIGNED_IN, contentType: '*/*' })
  @Bind(CurrentAccount(), IdParams())
  async downloadFile(account, { id }) {
    const { content, contentType } = await this.filesService.downloadFile(account, id);
    return new StreamableFile(content, { type: contentType, disposition: 'attachment' });
  }
}

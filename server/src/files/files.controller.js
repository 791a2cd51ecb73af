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
import { ApiBody, ApiConsumes } from '@nestjs/swagger';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { fileSchema } from '../users/users.schemas.js';
import { FilesService } from './files.service.js';
import { UploadInterceptor } from './upload.interceptor.js';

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
  @UseInterceptors(new UploadInterceptor())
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

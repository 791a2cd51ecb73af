import { Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.js';
import { FileStore } from './file-store.js';
import { FilesController } from './files.controller.js';
import { FilesRepository } from './files.repository.js';
import { FilesService } from './files.service.js';

@Module({
  imports: [UsersModule],
  controllers: [FilesController],
  providers: [FileStore, FilesRepository, FilesService],
  exports: [FileStore, FilesService],
})
export class FilesModule {}

import { Module } from '@nestjs/common';

import { AuditRepository } from './audit.repository.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [AuditRepository, UsersRepository, UsersService],
  exports: [AuditRepository, UsersRepository, UsersService],
})
export class UsersModule {}

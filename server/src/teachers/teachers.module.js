import { Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.js';
import { AvailabilityController } from './availability.controller.js';
import { AvailabilityRepository } from './availability.repository.js';
import { AvailabilityService } from './availability.service.js';
import { TeachersRepository } from './teachers.repository.js';

@Module({
  imports: [UsersModule],
  controllers: [AvailabilityController],
  providers: [AvailabilityRepository, AvailabilityService, TeachersRepository],
  exports: [TeachersRepository],
})
export class TeachersModule {}

import { Module } from '@nestjs/common';

import { ApplicationsModule } from '../applications/applications.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsRepository } from './bookings.repository.js';
import { BookingsService } from './bookings.service.js';
import { HoursController } from './hours.controller.js';
import { HoursRepository } from './hours.repository.js';
import { HoursService } from './hours.service.js';
import { RemindersRepository } from './reminders.repository.js';
import { RemindersService } from './reminders.service.js';

@Module({
  imports: [ApplicationsModule, JobsModule, NotificationsModule, UsersModule],
  controllers: [BookingsController, HoursController],
  providers: [
    BookingsRepository,
    BookingsService,
    HoursRepository,
    HoursService,
    RemindersRepository,
    RemindersService,
  ],
})
export class BookingsModule {}

import { Module } from '@nestjs/common';

import { ApplicationsModule } from '../applications/applications.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { OrganisationsModule } from '../organisations/organisations.module.js';
import { TeachersModule } from '../teachers/teachers.module.js';
import { UsersModule } from '../users/users.module.js';
import { ChecksRepository } from './checks.repository.js';
import { ChecksService } from './checks.service.js';
import { DecisionsController } from './decisions.controller.js';
import { DecisionsService } from './decisions.service.js';
import { PeopleRepository } from './people.repository.js';
import { RenewalRemindersService } from './renewal-reminders.service.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsService } from './reviews.service.js';
import { VerifiedDetailsService } from './verified-details.service.js';

@Module({
  imports: [
    ApplicationsModule,
    NotificationsModule,
    OrganisationsModule,
    TeachersModule,
    UsersModule,
  ],
  controllers: [DecisionsController, ReviewsController],
  providers: [
    ChecksRepository,
    ChecksService,
    DecisionsService,
    PeopleRepository,
    RenewalRemindersService,
    ReviewsService,
    VerifiedDetailsService,
  ],
  exports: [ChecksRepository, VerifiedDetailsService],
})
export class VerificationModule {}

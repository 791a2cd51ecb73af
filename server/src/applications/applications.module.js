import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { MatchingModule } from '../matching/matching.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { OrganisationsModule } from '../organisations/organisations.module.js';
import { TeachersModule } from '../teachers/teachers.module.js';
import { UsersModule } from '../users/users.module.js';
import { AdminActionsController } from './admin-actions.controller.js';
import { AdminActionsService } from './admin-actions.service.js';
import { ApplicationWriter } from './application-writer.js';
import { ApplicationsRepository } from './applications.repository.js';
import { AssignmentService } from './assignment.service.js';
import { BookingLocks } from './booking-locks.js';
import { DeactivationService } from './deactivation.service.js';
import { InvitationsService } from './invitations.service.js';
import { JobClosureService } from './job-closure.service.js';
import { TeacherActionsController } from './teacher-actions.controller.js';
import { TeacherActionsService } from './teacher-actions.service.js';

@Module({
  imports: [
    JobsModule,
    MatchingModule,
    NotificationsModule,
    OrganisationsModule,
    TeachersModule,
    UsersModule,
  ],
  controllers: [AdminActionsController, TeacherActionsController],
  providers: [
    AdminActionsService,
    ApplicationWriter,
    ApplicationsRepository,
    AssignmentService,
    BookingLocks,
    DeactivationService,
    InvitationsService,
    JobClosureService,
    TeacherActionsService,
  ],
  exports: [ApplicationsRepository, DeactivationService],
})
export class ApplicationsModule {}

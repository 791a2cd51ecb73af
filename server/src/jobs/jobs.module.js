import { Module } from '@nestjs/common';

import { MatchingModule } from '../matching/matching.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { OrganisationsModule } from '../organisations/organisations.module.js';
import { TeachersModule } from '../teachers/teachers.module.js';
import { UsersModule } from '../users/users.module.js';
import { DraftingController } from './drafting.controller.js';
import { DraftingService } from './drafting.service.js';
import { JobEventsService } from './job-events.service.js';
import { JobMatchingService } from './job-matching.service.js';
import { JobPresenter } from './job-presenter.js';
import { JobViewsRepository } from './job-views.repository.js';
import { JobsController } from './jobs.controller.js';
import { JobsRepository } from './jobs.repository.js';
import { JobsService } from './jobs.service.js';
import { PostingService } from './posting.service.js';
import { ShiftsRepository } from './shifts.repository.js';
import { ShortlistController } from './shortlist.controller.js';
import { ShortlistRepository } from './shortlist.repository.js';
import { ShortlistService } from './shortlist.service.js';

@Module({
  imports: [MatchingModule, NotificationsModule, OrganisationsModule, TeachersModule, UsersModule],
  controllers: [DraftingController, JobsController, ShortlistController],
  providers: [
    DraftingService,
    JobEventsService,
    JobMatchingService,
    JobPresenter,
    JobViewsRepository,
    JobsRepository,
    JobsService,
    PostingService,
    ShiftsRepository,
    ShortlistRepository,
    ShortlistService,
  ],
  exports: [JobEventsService, JobMatchingService, JobsRepository, JobsService, ShiftsRepository],
})
export class JobsModule {}

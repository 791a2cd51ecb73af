import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { TeachersModule } from '../teachers/teachers.module.js';
import { UsersModule } from '../users/users.module.js';
import { OrganisationsRepository } from './organisations.repository.js';
import { OrganisationsService } from './organisations.service.js';
import { PreferencesController } from './preferences.controller.js';
import { PreferencesRepository } from './preferences.repository.js';
import { PreferencesService } from './preferences.service.js';
import { TeamInvitationMailer } from './team-invitation-mailer.js';
import { TeamInvitationsRepository } from './team-invitations.repository.js';
import { TeamInvitationsService } from './team-invitations.service.js';
import { TeamMembersRepository } from './team-members.repository.js';
import { TeamMembersService } from './team-members.service.js';
import { TeamController } from './team.controller.js';

@Module({
  imports: [NotificationsModule, TeachersModule, UsersModule],
  controllers: [PreferencesController, TeamController],
  providers: [
    OrganisationsRepository,
    OrganisationsService,
    PreferencesRepository,
    PreferencesService,
    TeamInvitationMailer,
    TeamInvitationsRepository,
    TeamInvitationsService,
    TeamMembersRepository,
    TeamMembersService,
  ],
  exports: [OrganisationsService, TeamInvitationsService, TeamMembersRepository],
})
export class OrganisationsModule {}

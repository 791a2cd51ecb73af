import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { EventsService } from '../events/events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { AuditRepository } from '../users/audit.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { TeamMembersRepository } from './team-members.repository.js';

@Injectable()
@Dependencies(
  TeamMembersRepository,
  UsersRepository,
  UsersService,
  AuditRepository,
  NotificationsService,
  EventsService,
  Database,
  Clock,
)
export class TeamMembersService {
  constructor(
    membersRepository,
    usersRepository,
    usersService,
    auditRepository,
    notificationsService,
    eventsService,
    database,
    clock,
  ) {
    this.membersRepository = membersRepository;
    this.usersRepository = usersRepository;
    this.usersService = usersService;
    this.auditRepository = auditRepository;
    this.notificationsService = notificationsService;
    this.eventsService = eventsService;
    this.database = database;
    this.clock = clock;
  }

  listMembers(account, page) {
    return this.membersRepository.listMembers(account.organisationId, page);
  }

  /** The member keeps their account without a role, and is verified afresh if they join again. */
  removeMember(account, userId) {
    return this.database.runInTransaction(async () => {
      await this.usersService.lockCaller(account);
      const member = await this.membersRepository.findMember(account.organisationId, {
        id: userId,
      });
      if (!member) {
        throw new NotFoundError('Team member', userId);
      }
      if (userId === account.id) {
        throw new ConflictError('cannot_remove_self', 'id is the caller; use DELETE /me instead');
      }
      await this.membersRepository.deleteMember(userId);
      await this.usersRepository.reviseUser(userId, {
        role: null,
        // Only a verifier lifts a suspension.
        status: member.status === 'suspended' ? 'suspended' : 'pending',
        pendingChanges: null,
      });
      // Notifications are composed from the organisation's live records.
      await this.notificationsService.deleteUserNotifications(userId);
      await this.auditRepository.insertEntry({
        subjectId: userId,
        actorId: account.id,
        action: 'removed_from_team',
        createdAt: this.clock.getCurrentTime(),
      });
      this.eventsService.disconnectUser(userId);
    });
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { DeactivationService } from '../applications/deactivation.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { TeamInvitationsService } from '../organisations/team-invitations.service.js';
import { AuditRepository } from '../users/audit.repository.js';
import { UsersRepository } from '../users/users.repository.js';

@Injectable()
@Dependencies(
  UsersRepository,
  AuditRepository,
  SessionsService,
  TeamInvitationsService,
  DeactivationService,
  Database,
  Clock,
)
export class DeletionService {
  constructor(
    usersRepository,
    auditRepository,
    sessionsService,
    invitationsService,
    deactivationService,
    database,
    clock,
  ) {
    this.usersRepository = usersRepository;
    this.auditRepository = auditRepository;
    this.sessionsService = sessionsService;
    this.invitationsService = invitationsService;
    this.deactivationService = deactivationService;
    this.database = database;
    this.clock = clock;
  }

  /** Hides the user and frees their email. The nightly purge removes the rest. */
  deleteAccount(id) {
    return this.database.runInTransaction(async () => {
      const profile = await this.usersRepository.lockProfile(id);
      if (!profile || profile.status === 'deleted') {
        throw new NotFoundError('User', id);
      }
      const now = this.clock.getCurrentTime();
      await this.usersRepository.reviseUser(id, { status: 'deleted', email: null, deletedAt: now });
      await this.sessionsService.deleteUserSessions(id);
      await this.invitationsService.closeInvitationsTo(profile.email);
      await this.deactivationService.deactivateUser(profile);
      await this.auditRepository.insertEntry({
        subjectId: id,
        actorId: id,
        action: 'deleted',
        createdAt: now,
      });
    });
  }
}

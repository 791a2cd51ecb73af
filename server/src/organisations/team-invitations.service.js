import { Dependencies, Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';

import { ConflictError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { assertWithinDailyLimit } from '../common/daily-limit.js';
import { Database } from '../database/database.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { UsersService } from '../users/users.service.js';
import { TeamInvitationsRepository } from './team-invitations.repository.js';
import { TeamMembersRepository } from './team-members.repository.js';

const LIFETIME_MS = 7 * millisecondsInDay;
// An expired invitation stays listed for this long, so that it can be resent.
const EXPIRED_RETENTION_MS = 21 * millisecondsInDay;
const DAILY_INVITATION_LIMIT = { code: 'team_invitation_limit_reached', limit: 20 };

@Injectable()
@Dependencies(
  TeamInvitationsRepository,
  TeamMembersRepository,
  UsersService,
  TasksService,
  Database,
  Clock,
)
export class TeamInvitationsService {
  constructor(
    invitationsRepository,
    membersRepository,
    usersService,
    tasksService,
    database,
    clock,
  ) {
    this.invitationsRepository = invitationsRepository;
    this.membersRepository = membersRepository;
    this.usersService = usersService;
    this.tasksService = tasksService;
    this.database = database;
    this.clock = clock;
    tasksService.registerHandler(Queue.DELETE_EXPIRED_INVITATIONS, () =>
      this.deleteExpiredInvitations(),
    );
  }

  listInvitations({ organisationId }, page) {
    return this.invitationsRepository.listOpenInvitations(
      organisationId,
      page,
      this.clock.getCurrentTime(),
    );
  }

  /** Replaces any open invitation to `email`, so inviting again is how one is resent. */
  inviteColleague(account, email) {
    const { organisationId } = account;
    return this.database.runInTransaction(async () => {
      await this.usersService.lockCaller(account);
      if (await this.membersRepository.findMember(organisationId, { email })) {
        throw new ConflictError(
          'already_team_member',
          'email belongs to a member of the organisation',
        );
      }
      const now = this.clock.getCurrentTime();
      const usage = await this.invitationsRepository.measureDailyInvitations(organisationId, now);
      assertWithinDailyLimit(DAILY_INVITATION_LIMIT, usage, now);
      await this.invitationsRepository.closeInvitationsTo(email, organisationId);
      const invitation = await this.invitationsRepository.insertInvitation({
        organisationId,
        email,
        createdAt: now,
        expiresAt: new Date(now.getTime() + LIFETIME_MS),
      });
      await this.tasksService.enqueueTask(Queue.SEND_TEAM_INVITATION, {
        invitationId: invitation.id,
      });
      return { ...invitation, isExpired: false };
    });
  }

  async revokeInvitation({ organisationId }, invitationId) {
    const invitation = await this.#findOpenInvitation(invitationId);
    if (invitation?.organisationId !== organisationId) {
      throw new NotFoundError('Team invitation', invitationId);
    }
    await this.invitationsRepository.closeInvitationsTo(invitation.email, organisationId);
  }

  /** Uses up an invitation addressed to `email`, and returns the id of its organisation. */
  async consumeInvitation(invitationId, email) {
    const invitation = await this.#findOpenInvitation(invitationId);
    if (invitation?.email !== email) {
      throw new NotFoundError('Team invitation', invitationId);
    }
    if (invitation.isExpired) {
      throw new ConflictError(
        'team_invitation_expired',
        `Team invitation ${invitationId} has expired`,
      );
    }
    await this.invitationsRepository.closeInvitationsTo(email, invitation.organisationId);
    return invitation.organisationId;
  }

  closeInvitationsTo(email) {
    return this.invitationsRepository.closeInvitationsTo(email);
  }

  deleteExpiredInvitations() {
    const cutoff = new Date(this.clock.getCurrentTime() - EXPIRED_RETENTION_MS);
    return this.invitationsRepository.deleteInvitationsExpiredBefore(cutoff);
  }

  #findOpenInvitation(invitationId) {
    return this.invitationsRepository.findOpenInvitation(invitationId, this.clock.getCurrentTime());
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { formatDate, getZonedDate } from '../common/dates.js';
import { MailService } from '../mail/mail.service.js';
import { EmailLinks } from '../notifications/email-links.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { TeamInvitationsRepository } from './team-invitations.repository.js';

const composeInvitationEmail = ({ email, organisationName, expiresAt }, appUrl) => ({
  to: email,
  subject: `Join ${organisationName} on Fantail`,
  content: {
    heading: `Join ${organisationName} on Fantail`,
    paragraphs: [
      'A colleague has invited you to help book vetted relievers. Install Fantail on your phone and sign in to join them.',
    ],
    details: [
      { label: 'Sign in with', value: email },
      { label: 'Invitation expires', value: formatDate(getZonedDate(expiresAt)) },
    ],
    action: { label: 'Open Fantail', url: appUrl },
  },
});

@Injectable()
@Dependencies(TeamInvitationsRepository, MailService, EmailLinks, TasksService, Clock)
export class TeamInvitationMailer {
  constructor(invitationsRepository, mailService, emailLinks, tasksService, clock) {
    this.invitationsRepository = invitationsRepository;
    this.mailService = mailService;
    this.emailLinks = emailLinks;
    this.clock = clock;
    tasksService.registerHandler(Queue.SEND_TEAM_INVITATION, ({ invitationId }) =>
      this.sendInvitation(invitationId),
    );
  }

  async sendInvitation(invitationId) {
    const now = this.clock.getCurrentTime();
    const invitation = await this.invitationsRepository.findOpenInvitation(invitationId, now);
    if (!invitation) {
      return;
    }
    try {
      await this.mailService.sendPooled(
        composeInvitationEmail(invitation, this.emailLinks.getAppUrl()),
      );
    } catch (error) {
      if (!error.isPermanent) {
        throw error;
      }
    }
  }
}

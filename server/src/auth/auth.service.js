import crypto from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { MailService } from '../mail/mail.service.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { ChallengesService, CODE_LIFETIME_MINUTES } from './challenges.service.js';
import { SessionsService } from './sessions.service.js';

const generateCode = () => String(crypto.randomInt(1_000_000)).padStart(6, '0');

const composeCodeEmail = (to, code) => ({
  to,
  subject: `${code} is your Fantail sign-in code`,
  content: {
    heading: 'Your sign-in code',
    code,
    paragraphs: [
      `Enter it in Fantail within ${CODE_LIFETIME_MINUTES} minutes. It works once, and replaces any earlier code.`,
      'If you didn’t ask for it, you can ignore this email.',
    ],
  },
});

@Injectable()
@Dependencies(
  ChallengesService,
  SessionsService,
  UsersRepository,
  UsersService,
  MailService,
  TasksService,
  Clock,
)
export class AuthService {
  constructor(
    challengesService,
    sessionsService,
    usersRepository,
    usersService,
    mailService,
    tasksService,
    clock,
  ) {
    this.challengesService = challengesService;
    this.sessionsService = sessionsService;
    this.usersRepository = usersRepository;
    this.usersService = usersService;
    this.mailService = mailService;
    this.clock = clock;
    tasksService.registerHandler(Queue.DELETE_EXPIRED_CREDENTIALS, () =>
      this.deleteExpiredCredentials(),
    );
  }

  /** A failed send leaves the previous code valid. An outage does not count towards the limit. */
  async requestCode(email) {
    await this.challengesService.reserveRequest(email);
    const code = generateCode();
    try {
      await this.mailService.sendUnpooled(composeCodeEmail(email, code));
    } catch (error) {
      if (error.isPermanent) {
        throw new ApiError(503, 'email_rejected', 'The SMTP server refused email', {
          cause: error,
        });
      }
      await this.challengesService.releaseRequest(email);
      throw new ApiError(503, 'email_unavailable', 'The SMTP server is unavailable', {
        cause: error,
      });
    }
    await this.challengesService.storeCode(email, code);
  }

  async signIn(email, code) {
    if (!(await this.challengesService.consumeCode(email, code))) {
      throw new ApiError(401, 'invalid_code', 'code is wrong, expired or already used');
    }
    const { id } = await this.usersRepository.findOrCreateUser(email, this.clock.getCurrentTime());
    return {
      token: await this.sessionsService.createSession(id),
      user: await this.usersService.getUser(id),
    };
  }

  async deleteExpiredCredentials() {
    await this.challengesService.deleteExpiredChallenges();
    await this.sessionsService.deleteExpiredSessions();
  }
}

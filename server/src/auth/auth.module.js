import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';

import { UsersModule } from '../users/users.module.js';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { ChallengesRepository } from './challenges.repository.js';
import { ChallengesService } from './challenges.service.js';
import { throttlerOptions } from './rate-limits.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [UsersModule, ThrottlerModule.forRoot(throttlerOptions)],
  controllers: [AuthController],
  providers: [
    AuthService,
    ChallengesRepository,
    ChallengesService,
    SessionsRepository,
    SessionsService,
    // In this order: the throttler counts by the account that the access guard resolves.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
  ],
  exports: [SessionsService],
})
export class AuthModule {}

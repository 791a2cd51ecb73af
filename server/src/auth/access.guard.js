import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ACCESS_POLICY } from '../common/access.js';
import { ApiError, ForbiddenError } from '../common/api-error.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(Reflector, SessionsService)
export class AccessGuard {
  constructor(reflector, sessionsService) {
    this.reflector = reflector;
    this.sessionsService = sessionsService;
  }

  async canActivate(context) {
    const policy = this.reflector.get(ACCESS_POLICY, context.getHandler());
    if (!policy) {
      throw new ForbiddenError('The route declares no access policy');
    }
    if (policy.isPublic) {
      return true;
    }
    const request = context.switchToHttp().getRequest();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const account = token && (await this.sessionsService.findAccount(token));
    if (!account) {
      throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, expired or revoked');
    }
    request.account = account;
    if (!policy.isAllowed(account)) {
      throw new ForbiddenError(
        `The route is denied to role=${account.role} status=${account.status}`,
      );
    }
    return true;
  }
}

import { Bind, Body, Controller, Dependencies, Post, Put } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import {
  codeRequestSchema,
  pushTokenRequestSchema,
  sessionSchema,
  signInRequestSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { SessionsService } from './sessions.service.js';

@Controller()
@Dependencies(AuthService, SessionsService)
export class AuthController {
  constructor(authService, sessionsService) {
    this.authService = authService;
    this.sessionsService = sessionsService;
  }

  @Post('auth/request')
  @Endpoint({ summary: 'Email a sign-in code', access: Access.PUBLIC, status: 204 })
  @Bind(Body({ schema: codeRequestSchema }))
  requestCode({ email }) {
    return this.authService.requestCode(email);
  }

  @Post('auth/verify')
  @Endpoint({
    summary: 'Exchange a sign-in code for a session',
    access: Access.PUBLIC,
    response: sessionSchema,
  })
  @Bind(Body({ schema: signInRequestSchema }))
  signIn({ email, code }) {
    return this.authService.signIn(email, code);
  }

  @Post('auth/sign-out')
  @Endpoint({
    summary: 'Revoke this session and its push registration',
    access: Access.SIGNED_IN,
    status: 204,
  })
  @Bind(CurrentAccount())
  signOut(account) {
    return this.sessionsService.revokeSession(account.sessionId);
  }

  @Put('me/push-token')
  @Endpoint({
    summary: "Register this session's device for push",
    access: Access.SIGNED_IN,
    status: 204,
  })
  @Bind(CurrentAccount(), Body({ schema: pushTokenRequestSchema }))
  registerPushToken(account, { pushToken }) {
    return this.sessionsService.registerPushToken(account, pushToken);
  }
}

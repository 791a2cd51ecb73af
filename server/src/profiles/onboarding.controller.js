import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { userSchema } from '../users/users.schemas.js';
import { OnboardingService } from './onboarding.service.js';
import {
  adminRequestSchema,
  organisationRequestSchema,
  teacherRequestSchema,
} from './profiles.schemas.js';

const OnboardingEndpoint = (summary) =>
  Endpoint({ summary, access: Access.SIGNED_IN, status: 201, response: userSchema });

@Controller()
@Dependencies(OnboardingService)
export class OnboardingController {
  constructor(onboardingService) {
    this.onboardingService = onboardingService;
  }

  @Post('teachers')
  @OnboardingEndpoint('Submit a teacher profile for verification')
  @Bind(CurrentAccount(), Body({ schema: teacherRequestSchema }))
  registerTeacher(account, request) {
    return this.onboardingService.registerTeacher(account, request);
  }

  @Post('organisations')
  @OnboardingEndpoint('Submit an organisation and its first admin for verification')
  @Bind(CurrentAccount(), Body({ schema: organisationRequestSchema }))
  registerOrganisation(account, request) {
    return this.onboardingService.registerOrganisation(account, request);
  }

  @Post('team/invitations/:id/accept')
  @OnboardingEndpoint('Join the inviting organisation and submit for verification')
  @Bind(CurrentAccount(), IdParams(), Body({ schema: adminRequestSchema }))
  acceptTeamInvitation(account, { id }, request) {
    return this.onboardingService.acceptTeamInvitation(account, id, request);
  }
}

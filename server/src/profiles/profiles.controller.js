import { Bind, Body, Controller, Dependencies, Param, Patch, Post, Put } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import { userSchema } from '../users/users.schemas.js';
import {
  documentParamsSchema,
  documentRequestSchema,
  profileUpdateRequestSchema,
} from './profiles.schemas.js';
import { ProfilesService } from './profiles.service.js';
import { SubmissionsService } from './submissions.service.js';

const ProfileEndpoint = (summary) =>
  Endpoint({ summary, access: Access.ONBOARDED, response: userSchema });

@Controller('me')
@Dependencies(ProfilesService, SubmissionsService)
export class ProfilesController {
  constructor(profilesService, submissionsService) {
    this.profilesService = profilesService;
    this.submissionsService = submissionsService;
  }

  @Patch()
  @ProfileEndpoint("Edit the caller's details, channels, teacher profile or organisation")
  @Bind(CurrentAccount(), Body({ schema: profileUpdateRequestSchema }))
  updateProfile(account, request) {
    return this.profilesService.updateProfile(account, request);
  }

  @Put('documents/:kind')
  @ProfileEndpoint('Add or replace a document, or renew a police vet')
  @Bind(
    CurrentAccount(),
    Param({ schema: documentParamsSchema }),
    Body({ schema: documentRequestSchema }),
  )
  attachDocument(account, { kind }, { fileId }) {
    return this.submissionsService.attachDocument(account, kind, fileId);
  }

  @Post('resubmit')
  @ProfileEndpoint('Return a rejected profile to the queue')
  @Bind(CurrentAccount())
  resubmitProfile(account) {
    return this.submissionsService.resubmitProfile(account);
  }
}

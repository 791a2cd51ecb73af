import { Module } from '@nestjs/common';

import { FilesModule } from '../files/files.module.js';
import { LocalitiesModule } from '../localities/localities.module.js';
import { OrganisationsModule } from '../organisations/organisations.module.js';
import { TeachersModule } from '../teachers/teachers.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationModule } from '../verification/verification.module.js';
import { OnboardingController } from './onboarding.controller.js';
import { OnboardingService } from './onboarding.service.js';
import { ProfilesController } from './profiles.controller.js';
import { ProfilesService } from './profiles.service.js';
import { SubmissionsService } from './submissions.service.js';

@Module({
  imports: [
    FilesModule,
    LocalitiesModule,
    OrganisationsModule,
    TeachersModule,
    UsersModule,
    VerificationModule,
  ],
  controllers: [OnboardingController, ProfilesController],
  providers: [OnboardingService, ProfilesService, SubmissionsService],
})
export class ProfilesModule {}

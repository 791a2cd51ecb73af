import { Module } from '@nestjs/common';

import { ApplicationsModule } from '../applications/applications.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { FilesModule } from '../files/files.module.js';
import { OrganisationsModule } from '../organisations/organisations.module.js';
import { UsersModule } from '../users/users.module.js';
import { DataExportRepository } from './data-export.repository.js';
import { DataExportService } from './data-export.service.js';
import { DeletionService } from './deletion.service.js';
import { PrivacyController } from './privacy.controller.js';
import { PurgeRepository } from './purge.repository.js';
import { PurgeService } from './purge.service.js';

@Module({
  imports: [ApplicationsModule, AuthModule, FilesModule, OrganisationsModule, UsersModule],
  controllers: [PrivacyController],
  providers: [
    DataExportRepository,
    DataExportService,
    DeletionService,
    PurgeRepository,
    PurgeService,
  ],
})
export class PrivacyModule {}

import {
  Module,
  StandardSchemaSerializerInterceptor,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';

import { ApplicationsModule } from './applications/applications.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { createValidationError } from './common/api-error.js';
import { Clock } from './common/clock.js';
import { ErrorFilter } from './common/error.filter.js';
import { LOGGER } from './common/logger.js';
import { SETTINGS } from './config/settings.js';
import { DatabaseModule } from './database/database.module.js';
import { EventsModule } from './events/events.module.js';
import { FilesModule } from './files/files.module.js';
import { HealthModule } from './health/health.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LocalitiesModule } from './localities/localities.module.js';
import { MailModule } from './mail/mail.module.js';
import { MatchingModule } from './matching/matching.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PUSH_GATEWAY } from './notifications/push.gateway.js';
import { OrganisationsModule } from './organisations/organisations.module.js';
import { PrivacyModule } from './privacy/privacy.module.js';
import { ProfilesModule } from './profiles/profiles.module.js';
import { QuestionsModule } from './questions/questions.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { TasksModule } from './tasks/tasks.module.js';
import { TeachersModule } from './teachers/teachers.module.js';
import { UsersModule } from './users/users.module.js';
import { VerificationModule } from './verification/verification.module.js';

@Module({
  imports: [
    DatabaseModule,
    MailModule,
    EventsModule,
    TasksModule,
    HealthModule,
    UsersModule,
    AuthModule,
    FilesModule,
    LocalitiesModule,
    NotificationsModule,
    TeachersModule,
    OrganisationsModule,
    MatchingModule,
    JobsModule,
    QuestionsModule,
    ApplicationsModule,
    BookingsModule,
    VerificationModule,
    ProfilesModule,
    PrivacyModule,
    RealtimeModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    {
      provide: APP_PIPE,
      useValue: new StandardSchemaValidationPipe({ exceptionFactory: createValidationError }),
    },
  ],
})
export class AppModule {
  /** Takes what differs between entry points. `PushGateway` is a class that Nest instantiates. */
  static register({ settings, logger, clock, PushGateway }) {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: LOGGER, useValue: logger },
      { provide: Clock, useValue: clock },
      { provide: PUSH_GATEWAY, useClass: PushGateway },
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}

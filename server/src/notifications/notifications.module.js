import { Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.js';
import { DeliveryService } from './delivery.service.js';
import { EmailLinksController } from './email-links.controller.js';
import { EmailLinks } from './email-links.js';
import { InboxService } from './inbox.service.js';
import { NotificationContextRepository } from './notification-context.repository.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsRepository } from './notifications.repository.js';
import { NotificationsService } from './notifications.service.js';

@Module({
  imports: [UsersModule],
  controllers: [EmailLinksController, NotificationsController],
  providers: [
    DeliveryService,
    EmailLinks,
    InboxService,
    NotificationContextRepository,
    NotificationsRepository,
    NotificationsService,
  ],
  exports: [EmailLinks, NotificationsService],
})
export class NotificationsModule {}

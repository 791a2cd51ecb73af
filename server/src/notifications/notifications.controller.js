import { Bind, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { pageQuerySchema } from '../common/schemas.js';
import { InboxService } from './inbox.service.js';
import { notificationPageSchema, unreadCountSchema } from './notifications.schemas.js';

@Controller('notifications')
@Dependencies(InboxService)
export class NotificationsController {
  constructor(inboxService) {
    this.inboxService = inboxService;
  }

  @Get()
  @Endpoint({
    summary: "List the caller's notifications, newest first",
    access: Access.SIGNED_IN,
    response: notificationPageSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: pageQuerySchema }))
  listNotifications(account, page) {
    return this.inboxService.listNotifications(account.id, page);
  }

  @Get('unread-count')
  @Endpoint({
    summary: "Count the caller's unread notifications",
    access: Access.SIGNED_IN,
    response: unreadCountSchema,
  })
  @Bind(CurrentAccount())
  countUnread(account) {
    return this.inboxService.countUnread(account.id);
  }

  @Post('read')
  @Endpoint({ summary: 'Mark every notification read', access: Access.SIGNED_IN, status: 204 })
  @Bind(CurrentAccount())
  markAllRead(account) {
    return this.inboxService.markAllRead(account.id);
  }

  @Post(':id/read')
  @Endpoint({ summary: 'Mark a notification read', access: Access.SIGNED_IN, status: 204 })
  @Bind(CurrentAccount(), IdParams())
  markRead(account, { id }) {
    return this.inboxService.markRead(account.id, id);
  }
}

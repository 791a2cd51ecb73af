import { Dependencies, Injectable } from '@nestjs/common';

import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { composeAlert } from './compose-message.js';
import { NotificationContextRepository } from './notification-context.repository.js';
import { NotificationsRepository } from './notifications.repository.js';

/** What a recipient does with their notifications. */
@Injectable()
@Dependencies(NotificationsRepository, NotificationContextRepository, UsersRepository, Clock)
export class InboxService {
  constructor(notificationsRepository, contextRepository, usersRepository, clock) {
    this.notificationsRepository = notificationsRepository;
    this.contextRepository = contextRepository;
    this.usersRepository = usersRepository;
    this.clock = clock;
  }

  async listNotifications(userId, page) {
    const { items, nextCursor } = await this.contextRepository.listForUser(userId, page);
    const deliveries = await this.notificationsRepository.listDeliveries(items.map(({ id }) => id));
    return {
      items: items.map((context) => ({
        ...context,
        ...composeAlert(context),
        deliveries: deliveries.filter(({ notificationId }) => notificationId === context.id),
      })),
      nextCursor,
    };
  }

  async countUnread(userId) {
    return { unreadCount: await this.contextRepository.countUnread(userId) };
  }

  async markRead(userId, notificationId) {
    if (!(await this.notificationsRepository.hasNotification(userId, notificationId))) {
      throw new NotFoundError('Notification', notificationId);
    }
    await this.notificationsRepository.markRead(
      userId,
      notificationId,
      this.clock.getCurrentTime(),
    );
  }

  markAllRead(userId) {
    return this.notificationsRepository.markRead(userId, undefined, this.clock.getCurrentTime());
  }

  unsubscribeFromNewJobs(userId) {
    return this.usersRepository.updateUser(userId, { notifyNewJobEmail: false });
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { MailService } from '../mail/mail.service.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { composeAlert, composeEmail, TEMPLATES } from './compose-message.js';
import { EmailLinks } from './email-links.js';
import { NotificationContextRepository } from './notification-context.repository.js';
import { NotificationsRepository } from './notifications.repository.js';
import { PUSH_GATEWAY } from './push.gateway.js';

const ALWAYS_EMAILED_KINDS = ['confirmed', 'cancelled', 'withdrawn', 'verification'];

function isStillTrue(context, now) {
  const hasLostJobAccess = context.job !== null && context.recipient.status !== 'verified';
  return !hasLostJobAccess && TEMPLATES[context.template].isStillTrue(context, now);
}

const needsPush = ({ recipient, pushStatus }) => recipient.notifyPush && pushStatus === null;

function needsEmail({ kind, recipient, pushStatus, emailStatus }) {
  if (emailStatus !== null || (kind === 'new_job' && !recipient.notifyNewJobEmail)) {
    return false;
  }
  return recipient.notifyEmail || pushStatus === 'failed' || ALWAYS_EMAILED_KINDS.includes(kind);
}

@Injectable()
@Dependencies(
  NotificationsRepository,
  NotificationContextRepository,
  PUSH_GATEWAY,
  MailService,
  EmailLinks,
  TasksService,
  Clock,
)
export class DeliveryService {
  constructor(
    notificationsRepository,
    contextRepository,
    pushGateway,
    mailService,
    emailLinks,
    tasksService,
    clock,
  ) {
    this.notificationsRepository = notificationsRepository;
    this.contextRepository = contextRepository;
    this.pushGateway = pushGateway;
    this.mailService = mailService;
    this.emailLinks = emailLinks;
    this.clock = clock;
    for (const queue of [Queue.DELIVER_PRIORITY, Queue.DELIVER_BULK]) {
      tasksService.registerHandler(queue, ({ notificationIds }) =>
        this.deliverNotifications(notificationIds),
      );
    }
  }

  /**
   * Throws after a temporary SMTP failure, so that the task is retried. Each email is recorded as
   * soon as it is sent, so a retry sends only what is still outstanding.
   */
  async deliverNotifications(notificationIds) {
    const contexts = await this.#listStillTrue(notificationIds);
    if (contexts.length === 0) {
      return;
    }
    const pushes = contexts.filter(needsPush);
    const pushOutcomes = await Promise.all(pushes.map((context) => this.#sendPush(context)));
    await this.#saveDeliveries('push', pushOutcomes);

    // Read again: the pushes decide the fallback, and waiting for them can take seconds.
    const emails = (await this.#listStillTrue(notificationIds)).filter(needsEmail);
    let deferralError;
    for (const context of emails) {
      try {
        await this.#sendEmail(context);
      } catch (error) {
        if (!error.isMessageRefused) {
          throw error;
        }
        // One deferred recipient must not hold up the rest of the batch.
        deferralError = error;
      }
    }
    if (deferralError) {
      throw deferralError;
    }
  }

  async #listStillTrue(notificationIds) {
    const contexts = await this.contextRepository.listForDelivery(notificationIds);
    const now = this.clock.getCurrentTime();
    return contexts.filter((context) => isStillTrue(context, now));
  }

  async #sendPush(context) {
    const { id, kind, jobId, pushTokens } = context;
    if (pushTokens.length === 0) {
      return { notificationId: id, status: 'failed' };
    }
    const { title, body } = composeAlert(context);
    const data = { notificationId: id, kind, ...(jobId && { jobId }) };
    const status = await Promise.any(
      pushTokens.map((token) => this.pushGateway.send(token, title, body, data)),
    ).then(
      () => 'sent',
      () => 'failed',
    );
    return { notificationId: id, status };
  }

  async #sendEmail(context) {
    const notificationId = context.id;
    const email = composeEmail(context, this.emailLinks);
    try {
      await this.mailService.sendPooled(email);
    } catch (error) {
      await this.#saveDeliveries('email', [
        { notificationId, status: 'failed', isRetryable: !error.isPermanent },
      ]);
      if (error.isPermanent) {
        return;
      }
      throw error;
    }
    await this.#saveDeliveries('email', [{ notificationId, status: 'sent' }]);
  }

  async #saveDeliveries(channel, outcomes) {
    if (outcomes.length > 0) {
      const sentAt = this.clock.getCurrentTime();
      await this.notificationsRepository.saveDeliveries(channel, outcomes, sentAt);
    }
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { splitIntoBatches } from '../common/arrays.js';
import { Clock } from '../common/clock.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { TEMPLATES } from './compose-message.js';
import { NotificationsRepository } from './notifications.repository.js';

// Small enough for a slow SMTP server to take within the task timeout.
const BULK_BATCH_SIZE = 20;

/** Creates notifications and queues their delivery, in the caller's transaction. */
@Injectable()
@Dependencies(NotificationsRepository, UsersRepository, TasksService, Clock)
export class NotificationsService {
  constructor(notificationsRepository, usersRepository, tasksService, clock) {
    this.notificationsRepository = notificationsRepository;
    this.usersRepository = usersRepository;
    this.tasksService = tasksService;
    this.clock = clock;
  }

  /**
   * @param {string[]} userIds
   * @param {keyof TEMPLATES} template
   * @param {{ jobId?: string, applicationId?: string, questionId?: string, idempotencyKey?: string }} [references]
   * A user who already has a notification with `idempotencyKey` is skipped.
   */
  async notifyUsers(userIds, template, references) {
    if (userIds.length === 0) {
      return;
    }
    const createdAt = this.clock.getCurrentTime();
    const { kind } = TEMPLATES[template];
    const notificationIds = await this.notificationsRepository.insertNotifications(
      userIds.map((userId) => ({ userId, kind, template, createdAt, ...references })),
    );
    await this.tasksService.enqueueTasks(
      Queue.DELIVER_PRIORITY,
      notificationIds.map((id) => ({ data: { notificationIds: [id] } })),
    );
  }

  async notifyAdmins(job, template, references) {
    const adminIds = await this.usersRepository.listVerifiedAdminIds(job.organisationId);
    await this.notifyUsers(adminIds, template, { jobId: job.id, ...references });
  }

  /**
   * Notifies each teacher once per job, and returns how many were new. `teacherIds` is best first,
   * and every job's first batch is delivered before any job's second.
   */
  async notifyOfNewJob(jobId, teacherIds) {
    const now = this.clock.getCurrentTime();
    const ids = await this.notificationsRepository.insertNewJobNotifications(
      jobId,
      teacherIds,
      now,
    );
    await this.tasksService.enqueueTasks(
      Queue.DELIVER_BULK,
      splitIntoBatches(ids, BULK_BATCH_SIZE).map((notificationIds, index) => ({
        data: { notificationIds },
        priority: -index,
      })),
    );
    return ids.length;
  }

  deleteUserNotifications(userId) {
    return this.notificationsRepository.deleteUserNotifications(userId);
  }
}

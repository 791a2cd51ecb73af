import { Dependencies, Injectable } from '@nestjs/common';

import { attemptEach } from '../common/attempt-each.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { RemindersRepository } from './reminders.repository.js';

@Injectable()
@Dependencies(RemindersRepository, NotificationsService, TasksService, Database, Clock)
export class RemindersService {
  constructor(remindersRepository, notificationsService, tasksService, database, clock) {
    this.remindersRepository = remindersRepository;
    this.notificationsService = notificationsService;
    this.database = database;
    this.clock = clock;
    tasksService.registerHandler(Queue.SEND_JOB_REMINDERS, () => this.sendReminders());
  }

  async sendReminders() {
    const now = this.clock.getCurrentTime();
    await Promise.all([this.#remindAdmins(now), this.#remindTeachers(now)]);
  }

  async #remindAdmins(now) {
    const jobs = await this.remindersRepository.listUnfilledJobs(now);
    await attemptEach(jobs, ({ idempotencyKey, ...job }) =>
      this.database.runInTransaction(() =>
        this.notificationsService.notifyAdmins(job, 'open_job_reminder', { idempotencyKey }),
      ),
    );
  }

  async #remindTeachers(now) {
    const bookings = await this.remindersRepository.listStartingBookings(now);
    await attemptEach(bookings, ({ teacherId, ...references }) =>
      this.database.runInTransaction(() =>
        this.notificationsService.notifyUsers([teacherId], 'booking_reminder', references),
      ),
    );
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { attemptEach } from '../common/attempt-each.js';
import { Clock } from '../common/clock.js';
import { addDaysToDate, getZonedDate } from '../common/dates.js';
import { Database } from '../database/database.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { getRenewalCutoffDate } from '../users/checks.js';
import { ChecksRepository } from './checks.repository.js';

const FIRST_REMINDER_DAYS = 90;
const FINAL_REMINDER_DAYS = 30;

@Injectable()
@Dependencies(ChecksRepository, NotificationsService, TasksService, Database, Clock)
export class RenewalRemindersService {
  constructor(checksRepository, notificationsService, tasksService, database, clock) {
    this.checksRepository = checksRepository;
    this.notificationsService = notificationsService;
    this.database = database;
    this.clock = clock;
    tasksService.registerHandler(Queue.SEND_POLICE_VET_REMINDERS, () => this.sendReminders());
  }

  async sendReminders() {
    const today = getZonedDate(this.clock.getCurrentTime());
    const getCutoffDate = (dayCount) => getRenewalCutoffDate(addDaysToDate(today, dayCount));
    const finalCutoffDate = getCutoffDate(FINAL_REMINDER_DAYS);
    const policeVets = await this.checksRepository.listUnrenewedPoliceVets(
      getCutoffDate(FIRST_REMINDER_DAYS),
    );
    await attemptEach(policeVets, async ({ userId, checkedAt }) => {
      const template =
        checkedAt <= finalCutoffDate ? 'police_vet_final_reminder' : 'police_vet_first_reminder';
      await this.database.runInTransaction(() =>
        this.notificationsService.notifyUsers([userId], template, {
          idempotencyKey: `${template}:${checkedAt}`,
        }),
      );
    });
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { JobEventsService } from '../jobs/job-events.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ApplicationsRepository } from './applications.repository.js';
import { applyTransition } from './transitions.js';

/** The only writer of applications. The caller holds the job's lock. */
@Injectable()
@Dependencies(ApplicationsRepository, NotificationsService, JobEventsService, Clock)
export class ApplicationWriter {
  constructor(applicationsRepository, notificationsService, jobEventsService, clock) {
    this.applicationsRepository = applicationsRepository;
    this.notificationsService = notificationsService;
    this.jobEventsService = jobEventsService;
    this.clock = clock;
  }

  /**
   * Stores the result of `event` on each of a job's `applications`, notifies with the given
   * templates, and emits one realtime event.
   */
  async transitionAll(job, applications, event, { reason, teacherTemplate, adminTemplate } = {}) {
    const now = this.clock.getCurrentTime();
    const results = [];
    for (const application of applications) {
      const saved = await this.applicationsRepository.saveApplication(
        applyTransition(application, event, now, reason),
      );
      const references = { jobId: job.id, applicationId: saved.id };
      if (teacherTemplate) {
        await this.notificationsService.notifyUsers([saved.teacherId], teacherTemplate, references);
      }
      if (adminTemplate && !(await this.applicationsRepository.isHiddenByBlock(saved))) {
        await this.notificationsService.notifyAdmins(job, adminTemplate, references);
      }
      results.push(saved);
    }
    const teacherIds = results.map(({ teacherId }) => teacherId);
    await this.jobEventsService.emitEvent('application:updated', job, teacherIds);
    return results;
  }

  async transitionOne(job, application, event, options) {
    const [saved] = await this.transitionAll(job, [application], event, options);
    return saved;
  }
}

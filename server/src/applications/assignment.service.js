import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { OPEN_APPLICATION_STATES } from '../common/enums.js';
import { JobMatchingService } from '../jobs/job-matching.service.js';
import { assertJobOpen } from '../jobs/job-state.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { ShiftsRepository } from '../jobs/shifts.repository.js';
import { MatchingRepository } from '../matching/matching.repository.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ApplicationWriter } from './application-writer.js';
import { ApplicationsRepository } from './applications.repository.js';

/** Puts a teacher on a job's shifts and takes them off. The caller holds the booking locks. */
@Injectable()
@Dependencies(
  ApplicationsRepository,
  ApplicationWriter,
  JobsRepository,
  ShiftsRepository,
  MatchingRepository,
  JobMatchingService,
  NotificationsService,
  Clock,
)
export class AssignmentService {
  constructor(
    applicationsRepository,
    applicationWriter,
    jobsRepository,
    shiftsRepository,
    matchingRepository,
    jobMatchingService,
    notificationsService,
    clock,
  ) {
    this.applicationsRepository = applicationsRepository;
    this.applicationWriter = applicationWriter;
    this.jobsRepository = jobsRepository;
    this.shiftsRepository = shiftsRepository;
    this.matchingRepository = matchingRepository;
    this.jobMatchingService = jobMatchingService;
    this.notificationsService = notificationsService;
    this.clock = clock;
  }

  /** The one check behind applying, accepting and confirming. */
  async assertAssignable(job, teacherId) {
    const now = this.clock.getCurrentTime();
    assertJobOpen(job, now);
    const unmetConditions = await this.matchingRepository.getUnmetConditionsByJobId(
      teacherId,
      [job.id],
      now,
    );
    const [code] = unmetConditions.get(job.id);
    if (code) {
      throw new ConflictError(code, `Teacher ${teacherId} cannot take job ${job.id}: ${code}`);
    }
  }

  async assignTeacher(job, application, { adminTemplate } = {}) {
    const now = this.clock.getCurrentTime();
    const { teacherId } = application;
    const confirmed = await this.applicationWriter.transitionOne(job, application, 'confirm', {
      teacherTemplate: 'confirmed',
      adminTemplate,
    });
    await this.shiftsRepository.assignOpenShifts(job.id, teacherId, now);
    await this.jobsRepository.updateJob(job.id, {
      state: 'filled',
      filledBy: teacherId,
      filledAt: now,
    });
    const competing = await this.applicationsRepository.listByJob(job.id, OPEN_APPLICATION_STATES);
    if (competing.length > 0) {
      await this.applicationWriter.transitionAll(job, competing, 'lose', {
        teacherTemplate: 'filled',
      });
    }
    await this.#withdrawOverlappingApplications(teacherId, now);
    return confirmed;
  }

  /** Withdraws an application through `event`. Withdrawing a confirmed one reopens its job. */
  async withdrawApplication(job, application, event, { reason, teacherTemplate, noShow } = {}) {
    if (application.state !== 'confirmed') {
      // An unanswered invitation is nothing that the admins were counting on.
      const adminTemplate = application.state === 'invited' ? undefined : 'application_withdrawn';
      return this.applicationWriter.transitionOne(job, application, event, {
        reason,
        adminTemplate,
      });
    }
    const withdrawn = await this.applicationWriter.transitionOne(job, application, event, {
      reason,
      teacherTemplate,
      adminTemplate: 'booking_withdrawn',
    });
    await this.releaseShifts(job, { noShow });
    await this.#reopenJob(job.id);
    return withdrawn;
  }

  /** The teacher keeps the part of a shift already worked, unless they are a `noShow`. */
  async releaseShifts(job, { noShow = false } = {}) {
    const now = this.clock.getCurrentTime();
    if (!noShow) {
      await this.shiftsRepository.splitCurrentShift(job.id, now);
    }
    await this.shiftsRepository.releaseUnfinishedShifts(job.id, now);
  }

  async #reopenJob(jobId) {
    const job = await this.jobsRepository.updateJob(jobId, {
      state: 'open',
      filledBy: null,
      filledAt: null,
      openedAt: this.clock.getCurrentTime(),
    });
    await this.jobMatchingService.rebuildShortlist(job);
    const lost = await this.applicationsRepository.listByJob(jobId, ['lost']);
    await this.notificationsService.notifyUsers(
      lost.map(({ teacherId }) => teacherId),
      'reopened',
      { jobId },
    );
  }

  async #withdrawOverlappingApplications(teacherId, now) {
    const applications = await this.applicationsRepository.listActiveByTeacher(teacherId);
    const jobIds = applications.map(({ jobId }) => jobId);
    const unmetConditions = await this.matchingRepository.getUnmetConditionsByJobId(
      teacherId,
      jobIds,
      now,
    );
    const overlapping = applications.filter(({ jobId }) =>
      unmetConditions.get(jobId).includes('overlapping_booking'),
    );
    for (const application of overlapping) {
      const job = await this.jobsRepository.findJob(application.jobId);
      await this.withdrawApplication(job, application, 'bookElsewhere');
    }
  }
}

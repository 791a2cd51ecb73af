import { Dependencies, Injectable } from '@nestjs/common';

import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { ApplicationsRepository } from '../applications/applications.repository.js';
import { JobsService } from '../jobs/jobs.service.js';
import { UsersService } from '../users/users.service.js';
import { BookingsRepository } from './bookings.repository.js';

@Injectable()
@Dependencies(BookingsRepository, ApplicationsRepository, JobsService, UsersService, Clock)
export class BookingsService {
  constructor(bookingsRepository, applicationsRepository, jobsService, usersService, clock) {
    this.bookingsRepository = bookingsRepository;
    this.applicationsRepository = applicationsRepository;
    this.jobsService = jobsService;
    this.usersService = usersService;
    this.clock = clock;
  }

  async listBookings(account, query) {
    const now = this.clock.getCurrentTime();
    const { items, nextCursor } = await this.bookingsRepository.listBookedJobIds(
      account.id,
      query,
      now,
    );
    const jobIds = items.map(({ jobId }) => jobId);
    const jobs = await this.jobsService.listJobsById(account, jobIds);
    return {
      items: jobIds.map((jobId) => ({ jobId, job: jobs.find(({ id }) => id === jobId) })),
      nextCursor,
      totalMinutes: await this.bookingsRepository.sumMinutes(account.id, query.period, now),
    };
  }

  /** What Fantail checked about a teacher whom the organisation booked. It holds no documents. */
  async getCheckRecord(account, applicationId) {
    const application = await this.applicationsRepository.findOwnApplication(
      account,
      applicationId,
    );
    if (!application?.confirmedAt) {
      throw new NotFoundError('Booked application', applicationId);
    }
    const user = await this.usersService.getUser(application.teacherId);
    return {
      teacherName: user.displayName,
      registrationNo: user.teacher.registrationNo,
      // A check that fails after the booking is between the teacher and the verifiers.
      checks: user.checks.filter(
        ({ isReplacement, result }) => !isReplacement && result === 'pass',
      ),
      policeVetRenewalDate: user.policeVetRenewalDate,
      isPoliceVetRenewalDue: user.isPoliceVetRenewalDue,
    };
  }
}

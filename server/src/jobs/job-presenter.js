import { Dependencies, Injectable } from '@nestjs/common';

import {
  ACTIVE_JOB_STATES,
  CONFIRMABLE_APPLICATION_STATES,
  WITHDRAWABLE_APPLICATION_STATES,
} from '../common/enums.js';
import { roundToTenth } from '../common/numbers.js';
import { MatchingRepository } from '../matching/matching.repository.js';
import { TeachersRepository } from '../teachers/teachers.repository.js';
import { getClosedReason, isJobActive, isJobOpen } from './job-state.js';
import { JobViewsRepository } from './job-views.repository.js';
import { ShiftsRepository } from './shifts.repository.js';

const filterByJob = (rows, job) => rows.filter(({ jobId }) => jobId === job.id);
const filterByTeacher = (rows, id) => rows.filter(({ teacherId }) => teacherId === id);

function listBookings(applicants, shifts) {
  return applicants
    .map((applicant) => ({
      ...applicant,
      phone:
        applicant.state === 'confirmed' && !applicant.teacher.isDeleted
          ? applicant.teacher.phone
          : null,
      shifts: filterByTeacher(shifts, applicant.teacherId),
    }))
    .filter((booking) => booking.shifts.length > 0)
    .sort((left, right) => left.shifts[0].startsAt - right.shifts[0].startsAt);
}

function describeJob(row, shifts, now, { questionCount = 0, answeredCount = 0 } = {}) {
  return {
    ...row,
    shifts,
    workDates: [...new Set(shifts.map(({ workDate }) => workDate))],
    openShifts: isJobOpen(row, now) ? shifts.filter(({ isOpen }) => isOpen) : [],
    isActive: isJobActive(row, now),
    answeredCount,
    unansweredCount: questionCount - answeredCount,
    teacherView: null,
    adminView: null,
  };
}

function addAdminView(job, applicants) {
  const confirmable = applicants.filter(
    ({ state }) => job.isActive && CONFIRMABLE_APPLICATION_STATES.includes(state),
  );
  return {
    ...job,
    adminView: {
      invitedCount: applicants.filter(({ state }) => state === 'invited').length,
      applicantCount: confirmable.length,
      notifiedCount: job.notifiedCount,
      nextApplicant: confirmable[0] ?? null,
      bookings: listBookings(applicants, job.shifts),
      openedAt: job.openedAt,
      filledAt: job.filledAt,
      canComplete: ACTIVE_JOB_STATES.includes(job.state) && !job.isActive,
    },
  };
}

/** Turns rows of jobs into Job responses, with a fixed number of queries for any number of rows. */
@Injectable()
@Dependencies(JobViewsRepository, ShiftsRepository, MatchingRepository, TeachersRepository)
export class JobPresenter {
  constructor(viewsRepository, shiftsRepository, matchingRepository, teachersRepository) {
    this.viewsRepository = viewsRepository;
    this.shiftsRepository = shiftsRepository;
    this.matchingRepository = matchingRepository;
    this.teachersRepository = teachersRepository;
  }

  async presentJobs(account, rows, now) {
    const jobIds = rows.map(({ id }) => id);
    const allShifts = await this.shiftsRepository.listShifts(jobIds, now);
    const questionCounts = await this.viewsRepository.countQuestions(jobIds);
    const jobs = rows.map((row) =>
      describeJob(row, filterByJob(allShifts, row), now, filterByJob(questionCounts, row)[0]),
    );
    return account.role === 'teacher'
      ? this.#addTeacherViews(jobs, jobIds, account.id, now)
      : this.#addAdminViews(jobs, jobIds, account.organisationId, now);
  }

  /** Presents a job to the admin who has just inserted it, when it has no questions or applications. */
  async presentNewJob(row, now) {
    const shifts = await this.shiftsRepository.listShifts([row.id], now);
    return addAdminView(describeJob(row, shifts, now), []);
  }

  async #addTeacherViews(jobs, jobIds, teacherId, now) {
    const applications = await this.viewsRepository.listApplications(jobIds, teacherId);
    const unmetConditions = await this.matchingRepository.getUnmetConditionsByJobId(
      teacherId,
      jobIds,
      now,
    );
    const contacts = await this.viewsRepository.listContacts(
      applications.filter(({ state }) => state === 'confirmed').map(({ jobId }) => jobId),
    );
    return jobs.map((job) => {
      const [application = null] = filterByJob(applications, job);
      return {
        ...job,
        filledBy: job.filledBy === teacherId ? teacherId : null,
        teacherView: {
          distanceKm: roundToTenth(job.distanceKm),
          application,
          unavailableReason: getClosedReason(job, now) ?? unmetConditions.get(job.id)[0] ?? null,
          canWithdraw: job.isActive && WITHDRAWABLE_APPLICATION_STATES.includes(application?.state),
          shifts: filterByTeacher(job.shifts, teacherId),
          // Arrival instructions can hold a door code, so they end with the job.
          contact: (job.isActive && filterByJob(contacts, job)[0]) || null,
        },
      };
    });
  }

  async #addAdminViews(jobs, jobIds, organisationId, now) {
    const applications = await this.viewsRepository.listApplications(jobIds);
    const allApplicants = await this.teachersRepository.attachSummaries(
      applications,
      organisationId,
      now,
    );
    return jobs.map((job) => addAdminView(job, filterByJob(allApplicants, job)));
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { JobEventsService } from '../jobs/job-events.service.js';
import { assertJobActive } from '../jobs/job-state.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { JobsService } from '../jobs/jobs.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { QuestionsRepository } from './questions.repository.js';

function presentQuestion(account, question) {
  const isAnonymous = account.role === 'teacher' && question.askedBy !== account.id;
  return isAnonymous ? { ...question, askedBy: null, askerName: null } : question;
}

/** An admin who has left the organisation no longer hears from its jobs. */
const shouldNotifyAsker = (account, { askedBy, askerRole, askerOrganisationId }) =>
  askedBy !== account.id &&
  (askerRole === 'teacher' || askerOrganisationId === account.organisationId);

@Injectable()
@Dependencies(
  QuestionsRepository,
  JobsRepository,
  JobsService,
  JobEventsService,
  NotificationsService,
  Database,
  Clock,
)
export class QuestionsService {
  constructor(
    questionsRepository,
    jobsRepository,
    jobsService,
    jobEventsService,
    notificationsService,
    database,
    clock,
  ) {
    this.questionsRepository = questionsRepository;
    this.jobsRepository = jobsRepository;
    this.jobsService = jobsService;
    this.jobEventsService = jobEventsService;
    this.notificationsService = notificationsService;
    this.database = database;
    this.clock = clock;
  }

  async listQuestions(account, jobId, page) {
    await this.jobsService.getReadableRow(account, jobId);
    const { items, nextCursor } = await this.questionsRepository.listQuestions(
      account,
      jobId,
      page,
    );
    return { items: items.map((question) => presentQuestion(account, question)), nextCursor };
  }

  /** Asking the same question again returns the first, so a retry is safe. */
  askQuestion(account, jobId, text) {
    return this.database.runInTransaction(async () => {
      const job = await this.jobsService.lockReadableRow(account, jobId);
      const values = { jobId, askedBy: account.id, text, createdAt: this.clock.getCurrentTime() };
      const duplicate = await this.questionsRepository.findDuplicate(values);
      if (duplicate) {
        return duplicate;
      }
      assertJobActive(job, values.createdAt);
      const question = await this.questionsRepository.insertQuestion(values);
      if (account.role === 'teacher') {
        await this.notificationsService.notifyAdmins(job, 'question', { questionId: question.id });
      }
      await this.jobEventsService.emitEvent('question:new', job, [account.id]);
      return question;
    });
  }

  updateQuestion(account, questionId, changes) {
    return this.database.runInTransaction(async () => {
      const job = await this.#lockOwnJob(account, questionId);
      const question = await this.questionsRepository.findQuestion(questionId);
      const { answer, pinned, hidden } = { ...question, ...changes };
      const isNewAnswer = answer !== question.answer;
      const answeredBy = isNewAnswer ? account.id : question.answeredBy;
      const askerIds = shouldNotifyAsker(account, question) ? [question.askedBy] : [];
      if (isNewAnswer) {
        await this.notificationsService.notifyUsers(askerIds, 'answered', {
          jobId: job.id,
          questionId,
        });
      }
      await this.jobEventsService.emitEvent('question:answered', job, askerIds);
      return this.questionsRepository.updateQuestion(questionId, {
        answer,
        answeredBy,
        pinned,
        hidden,
      });
    });
  }

  async #lockOwnJob(account, questionId) {
    const question = await this.questionsRepository.findQuestion(questionId);
    const [job] = question ? await this.jobsRepository.lockJobs([question.jobId]) : [];
    if (job?.organisationId !== account.organisationId) {
      throw new NotFoundError('Question', questionId);
    }
    return job;
  }
}

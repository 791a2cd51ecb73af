import { eq } from 'drizzle-orm';

import { Repository } from '../database/repository.js';
import {
  applications,
  auditEntries,
  availabilityOverrides,
  files,
  jobs,
  jobShifts,
  notifications,
  questions,
} from '../database/tables/index.js';

const USER_COLUMN_BY_SECTION = {
  files: files.ownerId,
  availabilityOverrides: availabilityOverrides.teacherId,
  applications: applications.teacherId,
  shifts: jobShifts.teacherId,
  postedJobs: jobs.createdBy,
  questions: questions.askedBy,
  answers: questions.answeredBy,
  notifications: notifications.userId,
  verificationHistory: auditEntries.subjectId,
};

export class DataExportRepository extends Repository {
  async listUserRecords(userId) {
    const rowsBySection = {};
    for (const [section, column] of Object.entries(USER_COLUMN_BY_SECTION)) {
      rowsBySection[section] = await this.orm.select().from(column.table).where(eq(column, userId));
    }
    return rowsBySection;
  }
}

import { sql } from 'drizzle-orm';

import { Repository } from '../database/repository.js';
import { applications, jobs, jobShifts, notifications } from '../database/tables/index.js';

const OPEN_JOB_LEAD_TIME = '1 hour';
const BOOKING_REMINDER_TIME = '18:00';

export class RemindersRepository extends Repository {
  /** Lists the jobs that were open before the lead time, until their first open shift ends. */
  async listUnfilledJobs(now) {
    const { rows } = await this.orm.execute(sql`
      select job.id, job.organisation_id as "organisationId", 'unfilled:' || shift.id as "idempotencyKey"
      from ${jobs} job, lateral (
        select id, ends_at, starts_at - ${OPEN_JOB_LEAD_TIME}::interval as due_at
        from ${jobShifts}
        where job_id = job.id and ends_at > job.opened_at
        order by starts_at limit 1
      ) shift
      where job.state = 'open'
        and job.opened_at < shift.due_at and shift.due_at <= ${now} and shift.ends_at > ${now}
    `);
    return rows;
  }

  /** Lists the bookings confirmed before the evening preceding their first shift, until it starts. */
  async listStartingBookings(now) {
    const { rows } = await this.orm.execute(sql`
      select application.teacher_id as "teacherId", application.id as "applicationId",
        job.id as "jobId", shift.idempotency_key as "idempotencyKey"
      from ${jobs} job
      join ${applications} application on application.job_id = job.id and application.state = 'confirmed',
      lateral (
        select starts_at, 'booking:' || id as idempotency_key,
          (work_date - 1 + ${BOOKING_REMINDER_TIME}::time) at time zone job.time_zone as due_at
        from ${jobShifts}
        where job_id = job.id and ends_at > job.filled_at
        order by starts_at limit 1
      ) shift
      where job.state = 'filled'
        and job.filled_at < shift.due_at and shift.due_at <= ${now} and shift.starts_at > ${now}
        and not exists (
          select from ${notifications}
          where user_id = application.teacher_id and idempotency_key = shift.idempotency_key
        )
    `);
    return rows;
  }
}

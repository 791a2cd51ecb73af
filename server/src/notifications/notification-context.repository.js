import { and, count, eq, getTableColumns, isNull, ne, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { computeDistanceKm, getVisibleName, isHiddenByBlock } from '../database/expressions.js';
import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import {
  applications,
  deliveries,
  jobs,
  jobShifts,
  notifications,
  organisations,
  questions,
  sessions,
  teacherProfiles,
  users,
} from '../database/tables/index.js';

const applicants = alias(users, 'applicants');
const newestFirst = new Keyset('desc', [notifications.sequence]);
const isVisible = not(isHiddenByBlock(notifications.userId));

const contextFields = {
  ...getTableColumns(notifications),
  recipient: {
    id: users.id,
    email: users.email,
    status: users.status,
    verifierNote: users.verifierNote,
    notifyPush: users.notifyPush,
    notifyEmail: users.notifyEmail,
    notifyNewJobEmail: users.notifyNewJobEmail,
  },
  job: {
    id: jobs.id,
    state: jobs.state,
    endDate: jobs.endDate,
    endsAt: jobs.endsAt,
    dailyStart: jobs.dailyStart,
    dailyEnd: jobs.dailyEnd,
    ageGroup: jobs.ageGroup,
    hourlyRateCents: jobs.hourlyRateCents,
  },
  // A message about a job that is under way names the days that remained at the time.
  firstWorkDate: sql`coalesce((
    select min(work_date) from ${jobShifts}
    where job_id = ${jobs.id} and ends_at > ${notifications.createdAt}
  ), ${jobs.startDate})`,
  organisation: { name: organisations.name, localityName: organisations.localityName },
  application: { state: applications.state, reason: applications.reason },
  teacherName: getVisibleName(applicants),
  question: { text: questions.text, answer: questions.answer, hidden: questions.hidden },
  distanceKm: computeDistanceKm(teacherProfiles, organisations),
};

const getFinalDeliveryStatus = (channel) => sql`(
  select status from ${deliveries}
  where notification_id = ${notifications.id} and channel = ${channel} and not is_retryable
)`;

/** Reads notifications together with the records that their text is composed from. */
export class NotificationContextRepository extends Repository {
  // Built and planned once, since it runs twice for every batch. It joins no transaction.
  #deliveryQuery = this.#prepareDeliveryQuery();

  listForUser(userId, page) {
    const query = this.#selectContexts({ sortKey: newestFirst.sortKey });
    return newestFirst.fetchPage(query, and(eq(notifications.userId, userId), isVisible), page);
  }

  async countUnread(userId) {
    const [{ unreadCount }] = await this.orm
      .select({ unreadCount: count() })
      .from(notifications)
      .leftJoin(jobs, eq(jobs.id, notifications.jobId))
      .where(and(eq(notifications.userId, userId), isNull(notifications.readAt), isVisible));
    return unreadCount;
  }

  /** `pushStatus` and `emailStatus` are null while that channel can still be tried. */
  listForDelivery(notificationIds) {
    return this.#deliveryQuery.execute({ notificationIds });
  }

  #prepareDeliveryQuery() {
    const ids = sql`${sql.placeholder('notificationIds')}::uuid[]`;
    return this.#selectContexts({
      pushStatus: getFinalDeliveryStatus('push'),
      emailStatus: getFinalDeliveryStatus('email'),
      pushTokens: sql`array(
        select push_token from ${sessions} where user_id = ${users.id} and push_token is not null
      )`,
    })
      .where(and(sql`${notifications.id} = any(${ids})`, ne(users.status, 'deleted'), isVisible))
      .orderBy(sql`array_position(${ids}, ${notifications.id})`)
      .prepare('list_for_delivery');
  }

  #selectContexts(extraFields) {
    return this.orm
      .select({ ...contextFields, ...extraFields })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .leftJoin(teacherProfiles, eq(teacherProfiles.userId, notifications.userId))
      .leftJoin(jobs, eq(jobs.id, notifications.jobId))
      .leftJoin(organisations, eq(organisations.id, jobs.organisationId))
      .leftJoin(applications, eq(applications.id, notifications.applicationId))
      .leftJoin(applicants, eq(applicants.id, applications.teacherId))
      .leftJoin(questions, eq(questions.id, notifications.questionId));
  }
}

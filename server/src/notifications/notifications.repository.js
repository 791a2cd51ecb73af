import { and, eq, isNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { deliveries, notifications } from '../database/tables/index.js';

export class NotificationsRepository extends Repository {
  /** Returns the ids of the inserted rows. A row whose idempotency key exists is skipped. */
  async insertNotifications(rows) {
    const inserted = await this.orm
      .insert(notifications)
      .values(rows)
      .onConflictDoNothing()
      .returning({ id: notifications.id });
    return inserted.map(({ id }) => id);
  }

  /** Inserts for those who have none for the job, and returns the ids in the order of `userIds`. */
  async insertNewJobNotifications(jobId, userIds, now) {
    const { rows } = await this.orm.execute(sql`
      with recipients as (
        select * from unnest(${sql.param(userIds)}::uuid[]) with ordinality as recipient(user_id, position)
      ), inserted as (
        insert into ${notifications} (user_id, kind, template, job_id, created_at)
        select user_id, 'new_job', 'new_job', ${jobId}, ${now} from recipients order by user_id
        on conflict do nothing
        returning id, user_id
      )
      select id from inserted join recipients using (user_id) order by position
    `);
    return rows.map(({ id }) => id);
  }

  /** Marks one notification, or all of the user's when `notificationId` is undefined. */
  async markRead(userId, notificationId, now) {
    await this.orm
      .update(notifications)
      .set({ readAt: now })
      .where(
        and(
          eq(notifications.userId, userId),
          isNull(notifications.readAt),
          notificationId && eq(notifications.id, notificationId),
        ),
      );
  }

  async hasNotification(userId, notificationId) {
    const condition = and(eq(notifications.userId, userId), eq(notifications.id, notificationId));
    return (await this.orm.$count(notifications, condition)) > 0;
  }

  async deleteUserNotifications(userId) {
    await this.orm.delete(notifications).where(eq(notifications.userId, userId));
  }

  listDeliveries(notificationIds) {
    return this.orm
      .select()
      .from(deliveries)
      .where(isAnyOf(deliveries.notificationId, notificationIds))
      .orderBy(deliveries.channel);
  }

  /** Runs once for every email, so it is plain SQL: the query builder would take longer than it. */
  async saveDeliveries(channel, outcomes, sentAt) {
    await this.orm.execute(sql`
      insert into deliveries (notification_id, channel, status, is_retryable, sent_at)
      select "notificationId", ${channel}, status, "isRetryable" is true, ${sentAt}
      from json_to_recordset(${JSON.stringify(outcomes)})
        outcome("notificationId" uuid, status delivery_status, "isRetryable" boolean)
      on conflict (notification_id, channel) do update
      set status = excluded.status, is_retryable = excluded.is_retryable, sent_at = excluded.sent_at
    `);
  }
}

import { and, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';

import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import {
  organisations,
  providerAdmins,
  teacherProfiles,
  users,
  verificationDocs,
} from '../database/tables/index.js';
import { getRenewalCutoffDate } from '../users/checks.js';
import { byName } from '../users/name-order.js';
import { REVIEWED_ROLES } from './review-rules.js';

const selectFromChecks = (expression, condition) =>
  sql`(select ${expression} from ${verificationDocs} where user_id = ${users.id} and ${condition})`;

const policeVetDate = selectFromChecks(
  sql`checked_at`,
  sql`kind = 'police_vet' and result = 'pass' and not is_replacement`,
);
const hasRenewalUpload = sql`exists ${selectFromChecks(sql`id`, sql`kind = 'police_vet' and is_replacement`)}`;

const longestWaitFirst = new Keyset('asc', [users.submittedAt, users.id]);
const uploadedThenOldestVet = new Keyset('asc', [
  sql`not ${hasRenewalUpload}`,
  policeVetDate,
  users.id,
]);

const getQueueConditions = (today) => ({
  waiting: and(eq(users.status, 'pending'), isNotNull(users.role)),
  renewals: and(
    eq(users.status, 'verified'),
    sql`${users.id} in (
      select user_id from ${verificationDocs}
      where kind = 'police_vet'
        and (is_replacement or (not is_replacement and checked_at <= ${getRenewalCutoffDate(today)}))
    )`,
  ),
  changes: and(eq(users.status, 'verified'), isNotNull(users.pendingChanges)),
});

/** Each word must occur in the name or the email, ignoring case, macrons and apostrophes. */
const matchesSearch = (query) =>
  and(
    ...query.split(' ').map((word) => {
      const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
      return sql`fold_text(${users.displayName} || ' ' || ${users.email}) like fold_text(${pattern})`;
    }),
  );

function chooseOrder({ queue, status }) {
  if (queue === 'renewals') {
    return uploadedThenOldestVet;
  }
  return queue || status === 'pending' ? longestWaitFirst : byName;
}

export class PeopleRepository extends Repository {
  listPeople({ status, queue, query, ...page }, today) {
    const order = chooseOrder({ queue, status });
    const people = this.orm
      .select({
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        role: users.role,
        status: users.status,
        submittedAt: users.submittedAt,
        isResubmitted: users.isResubmitted,
        qualified: teacherProfiles.qualified,
        organisationName: organisations.name,
        checkCount: selectFromChecks(sql`count(*)::int`, sql`not is_replacement`),
        passedCheckCount: selectFromChecks(
          sql`count(*)::int`,
          sql`not is_replacement and result = 'pass'`,
        ),
        policeVetDate,
        hasRenewalUpload,
        sortKey: order.sortKey,
      })
      .from(users)
      .leftJoin(teacherProfiles, eq(teacherProfiles.userId, users.id))
      .leftJoin(providerAdmins, eq(providerAdmins.userId, users.id))
      .leftJoin(organisations, eq(organisations.id, providerAdmins.organisationId));
    const condition = and(
      inArray(users.role, REVIEWED_ROLES),
      ne(users.status, 'deleted'),
      status && eq(users.status, status),
      queue && getQueueConditions(today)[queue],
      query ? matchesSearch(query) : undefined,
    );
    return order.fetchPage(people, condition, page);
  }

  async countQueues(today) {
    const { waiting, renewals, changes } = getQueueConditions(today);
    return {
      waiting: await this.orm.$count(users, waiting),
      renewals: await this.orm.$count(users, renewals),
      changes: await this.orm.$count(users, changes),
    };
  }
}

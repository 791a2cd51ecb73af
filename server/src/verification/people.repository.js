import { and, count, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';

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
// A count, because PostgreSQL plans `exists` here as a scan of the whole table.
const hasRenewalUpload = selectFromChecks(
  sql`count(*) > 0`,
  sql`kind = 'police_vet' and is_replacement`,
);

const longestWaitFirst = new Keyset('asc', [users.submittedAt, users.id]);
// An uploaded renewal has no date yet, and so sorts before every vet that is merely due.
const renewalSortDate = sql`coalesce(${verificationDocs.checkedAt}, '-infinity')`;
const uploadedThenOldestPoliceVet = new Keyset('asc', [renewalSortDate, verificationDocs.userId]);

/** Joins a user to their uploaded renewal, or else to their police vet if it is due. */
const isRenewalOfUser = (today) =>
  and(
    eq(verificationDocs.userId, users.id),
    sql`kind = 'police_vet' and (is_replacement or result = 'pass')`,
    sql`${renewalSortDate} <= ${getRenewalCutoffDate(today)}`,
    sql`(is_replacement or not ${hasRenewalUpload})`,
  );

const QUEUE_CONDITIONS = {
  waiting: and(eq(users.status, 'pending'), isNotNull(users.role)),
  renewals: eq(users.status, 'verified'),
  changes: and(eq(users.status, 'verified'), isNotNull(users.pendingChanges)),
};

const joinQueue = (query, queue, today) =>
  queue === 'renewals' ? query.innerJoin(verificationDocs, isRenewalOfUser(today)) : query;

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
    return uploadedThenOldestPoliceVet;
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
      queue && QUEUE_CONDITIONS[queue],
      query ? matchesSearch(query) : undefined,
    );
    return order.fetchPage(joinQueue(people, queue, today), condition, page);
  }

  async countQueues(today) {
    const counts = {};
    for (const [queue, condition] of Object.entries(QUEUE_CONDITIONS)) {
      const people = this.orm.select({ personCount: count() }).from(users);
      const [{ personCount }] = await joinQueue(people, queue, today).where(condition);
      counts[queue] = personCount;
    }
    return counts;
  }
}

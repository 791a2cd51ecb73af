import { subDays } from 'date-fns/subDays';

import { Clock } from '../../src/common/clock.js';
import { getZonedDate } from '../../src/common/dates.js';
import { createApp } from '../../src/create-app.js';
import { Database } from '../../src/database/database.js';
import { users } from '../../src/database/tables/index.js';
import { FakeClock } from '../fake-clock.js';
import { FakePushGateway } from '../fake-push.gateway.js';
import { insertAdmin, insertOrganisation, insertTeacher, insertUser } from '../insert-records.js';
import { PROVIDERS, TEACHERS, VERIFIER } from './demo-people.js';
import { seedApplicants } from './seed-applicants.js';
import { seedJobs } from './seed-jobs.js';
import { attachSpecimens } from './specimens.js';

const MEMBERSHIP_DAYS = 90;
// Ages the last few teachers' police vets past three years.
const POLICE_VET_SPACING_DAYS = 27;

async function seedMembers(app, now) {
  const { orm } = app.get(Database);
  const joinedAt = subDays(now, MEMBERSHIP_DAYS);
  await insertUser(orm, joinedAt, { ...VERIFIER, role: 'verifier' });

  const accounts = [];
  for (const { organisation, admin } of PROVIDERS) {
    const { id: organisationId } = await insertOrganisation(orm, organisation);
    accounts.push(await insertAdmin(orm, joinedAt, { ...admin, organisationId }));
  }
  for (const [index, teacher] of TEACHERS.entries()) {
    const policeVetDate = getZonedDate(subDays(joinedAt, index * POLICE_VET_SPACING_DAYS));
    accounts.push(await insertTeacher(orm, joinedAt, { ...teacher, policeVetDate }));
  }

  app.get(Clock).setTime(joinedAt);
  for (const [index, account] of accounts.entries()) {
    await attachSpecimens(app, account, `DEMO-${1001 + index}`);
  }
  return new Map(accounts.map((account) => [account.displayName, account]));
}

/** Seeds a database that has no users, in one transaction. */
export async function seedDemoIfEmpty(settings, logger, now) {
  const app = await createApp({
    settings,
    logger,
    clock: new FakeClock(now),
    PushGateway: FakePushGateway,
  });
  await app.init();
  const database = app.get(Database);
  await database.runInTransaction(async () => {
    if ((await database.orm.$count(users)) === 0) {
      const accountsByName = await seedMembers(app, now);
      await seedApplicants(app, now);
      await seedJobs(app, accountsByName, now);
    }
  });
  await app.close();
}

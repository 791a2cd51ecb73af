import { getZonedDate } from '../src/common/dates.js';
import {
  organisations,
  providerAdmins,
  teacherProfiles,
  users,
  verificationDocs,
} from '../src/database/tables/index.js';
import { listRequiredCheckKinds } from '../src/users/checks.js';

// Inserts people who have already joined, for the demo seed and for tests. `values` may hold any
// column of the tables involved, and `policeVetDate`.

const UNDECIDED_STATUSES = ['pending', 'rejected'];

export async function insertUser(orm, now, values) {
  const [user] = await orm
    .insert(users)
    .values({
      status: 'verified',
      createdAt: now,
      submittedAt: now,
      vettingConsentAt: now,
      ...values,
    })
    .returning();
  return user;
}

async function insertChecks(orm, now, user, { qualified, policeVetDate }) {
  const describePass = (kind) => ({
    result: 'pass',
    checkedAt: (kind === 'police_vet' && policeVetDate) || getZonedDate(now),
  });
  await orm.insert(verificationDocs).values(
    listRequiredCheckKinds(qualified).map((kind) => ({
      userId: user.id,
      kind,
      ...(UNDECIDED_STATUSES.includes(user.status) ? {} : describePass(kind)),
    })),
  );
}

export async function insertTeacher(orm, now, values) {
  const user = await insertUser(orm, now, { ...values, role: 'teacher' });
  await orm
    .insert(teacherProfiles)
    .values({ ...values, userId: user.id, isVerified: user.status === 'verified' });
  await insertChecks(orm, now, user, values);
  return user;
}

export async function insertOrganisation(orm, values) {
  const [organisation] = await orm
    .insert(organisations)
    .values({ status: 'verified', ...values })
    .returning();
  return organisation;
}

export async function insertAdmin(orm, now, values) {
  const user = await insertUser(orm, now, { ...values, role: 'provider_admin' });
  await orm.insert(providerAdmins).values({ ...values, userId: user.id });
  await insertChecks(orm, now, user, values);
  return { ...user, organisationId: values.organisationId };
}

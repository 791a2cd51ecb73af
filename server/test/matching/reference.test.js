import { and, eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  availabilityOverrides,
  jobShifts,
  notifications,
  teacherPreferences,
  teacherProfiles,
  users,
} from '../../src/database/tables/index.js';
import { getShortlist, publishJob } from '../support/jobs.js';
import { createAdmin } from '../support/people.js';
import { matchTeachers } from '../support/reference-matching.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';
import { buildReferenceInput, buildShift, scenarioArbitrary } from './scenarios.js';

setUpServer();

async function insertRows(table, rows) {
  if (rows.length > 0) {
    await server.orm.insert(table).values(rows);
  }
}

/** Stores the scenario's teachers with their history, and returns the admin who is to publish. */
async function insertPool({ site, hours, teachers }, input) {
  const owner = await createAdmin({ organisation: site });
  const other = await createAdmin();
  const earlierJobs = { owner: await publishJob(owner), other: await publishJob(other) };
  await runQueuedTasks();
  const createdAt = server.clock.getCurrentTime();
  const userDefaults = { role: 'teacher', notifyPush: false, notifyEmail: false, createdAt };
  await insertRows(
    users,
    teachers.map(({ id, status }) => ({ ...userDefaults, id, status, displayName: id })),
  );
  await insertRows(teacherProfiles, input.teachers);
  await insertRows(availabilityOverrides, input.overrides);
  await insertRows(jobShifts, [
    ...input.bookings.map((booking) => ({ ...booking, jobId: earlierJobs.owner.id })),
    ...teachers
      .filter(({ priorEmployer }) => priorEmployer)
      .map(({ id, priorEmployer }) => ({
        ...buildShift(site, { workDate: '2027-01-20', hours }),
        teacherId: id,
        jobId: earlierJobs[priorEmployer].id,
      })),
  ]);
  await insertRows(
    teacherPreferences,
    teachers
      .flatMap(({ id, preference, isBlockedElsewhere }) => [
        { teacherId: id, organisationId: owner.organisationId, preference },
        {
          teacherId: id,
          organisationId: other.organisationId,
          preference: isBlockedElsewhere && 'blocked',
        },
      ])
      .filter(({ preference }) => preference),
  );
  return owner;
}

async function listNotifiedIds(job) {
  await runQueuedTasks();
  const rows = await server.orm
    .select()
    .from(notifications)
    .where(and(eq(notifications.jobId, job.id), eq(notifications.kind, 'new_job')));
  return rows.map(({ userId }) => userId).sort();
}

const roundMatch = ({ teacherId, score, distanceKm }) => ({
  teacherId,
  score: Math.round(score * 10) / 10,
  distanceKm: Math.round(distanceKm * 10) / 10,
});

it('shortlists, scores and notifies as the reference does', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { sector, qualifiedRequired, workDates, hours } = scenario;
    const dates = { startDate: workDates[0], endDate: workDates.at(-1), workDates };
    const input = buildReferenceInput(scenario);
    const expected = matchTeachers(input);
    await server.reset();
    const admin = await insertPool(scenario, input);

    const job = await publishJob(admin, { ...dates, ...hours, sector, qualifiedRequired });

    expect(await getShortlist(admin, job)).toMatchObject(expected.slice(0, 10).map(roundMatch));
    expect(await listNotifiedIds(job)).toEqual(expected.map(({ teacherId }) => teacherId).sort());
  });

  await fc.assert(property, { seed: 20270204, numRuns: 40, endOnFailure: true });
});

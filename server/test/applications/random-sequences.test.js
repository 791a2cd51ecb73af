import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { applications, jobs, jobShifts, users } from '../../src/database/tables/index.js';
import { sendAction } from '../support/applications.js';
import { publishJob } from '../support/jobs.js';
import { createAdmin, createTeachers, createVerifier } from '../support/people.js';
import { isOverlapping } from '../support/reference-matching.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { applyCommand, listSerialOutcomes } from './booking-model.js';

setUpServer();

const TEACHER_COUNT = 3;
const JOB_VALUES = [
  { endDate: '2027-02-04', dailyStart: '07:00', dailyEnd: '12:00' },
  { endDate: '2027-02-05', dailyStart: '08:00', dailyEnd: '15:00', autoConfirm: true },
  { endDate: '2027-02-09', dailyStart: '12:00', dailyEnd: '18:00' },
];
const ACTION_WEIGHTS = {
  apply: 14,
  invite: 14,
  accept: 10,
  confirm: 14,
  decline: 4,
  withdraw: 7,
  release: 5,
  suspend: 3,
  reinstate: 6,
  complete: 3,
  cancel: 1,
  delete: 1,
};

const intentArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  prefersEffect: fc.constantFrom(true, true, true, false),
  targetIndex: fc.nat(),
});

// The clock advances, and then the step's commands are sent at once.
const stepArbitrary = fc.record({
  minutes: fc.constantFrom(0, 0, 15, 45, 60, 360),
  intents: fc.oneof(
    fc.tuple(intentArbitrary),
    fc.array(intentArbitrary, { minLength: 2, maxLength: 4 }),
  ),
});

const hasEffect = (world, command) => !isDeepStrictEqual(applyCommand(world, command), world);

/** A random target is usually refused, so most intents take one on which they have an effect. */
function selectCommand(world, { action, prefersEffect, targetIndex }) {
  const commands = world.jobs.flatMap(({ id: jobId }) =>
    Object.keys(world.statuses).map((teacherId) => ({ action, jobId, teacherId })),
  );
  const effective = commands.filter((command) => hasEffect(world, command));
  const candidates = prefersEffect && effective.length > 0 ? effective : commands;
  return candidates[targetIndex % candidates.length];
}

async function createFixture() {
  await server.reset();
  const admin = await createAdmin();
  const publishedJobs = await Promise.all(JOB_VALUES.map((values) => publishJob(admin, values)));
  return {
    admin,
    verifier: await createVerifier(),
    teachers: await createTeachers(TEACHER_COUNT),
    jobIds: publishedJobs.map(({ id }) => id),
  };
}

const selectAll = (table) => server.orm.select().from(table);
const findById = (rows, id) => rows.find((row) => row.id === id);

async function readWorld({ teachers, jobIds }) {
  const [userRows, jobRows, applicationRows, shiftRows] = await Promise.all([
    selectAll(users),
    selectAll(jobs),
    selectAll(applications),
    selectAll(jobShifts).orderBy(jobShifts.startsAt),
  ]);
  const describeJob = ({ id, state, filledBy, autoConfirm, endsAt }) => ({
    id,
    state,
    filledBy,
    autoConfirm,
    endsAt,
    applications: Object.fromEntries(
      applicationRows.filter(({ jobId }) => jobId === id).map((row) => [row.teacherId, row.state]),
    ),
    shifts: shiftRows
      .filter(({ jobId }) => jobId === id)
      .map(({ teacherId, startsAt, endsAt }) => ({ teacherId, startsAt, endsAt })),
  });
  return {
    now: server.clock.getCurrentTime(),
    statuses: Object.fromEntries(teachers.map(({ id }) => [id, findById(userRows, id).status])),
    jobs: jobIds.map((id) => describeJob(findById(jobRows, id))),
  };
}

function sendCommand({ admin, verifier, teachers }, { action, jobId, teacherId }, applicationRows) {
  const teacher = findById(teachers, teacherId);
  const isTarget = (row) => row.jobId === jobId && row.teacherId === teacherId;
  const application = applicationRows.find(isTarget) ?? { id: randomUUID() };
  switch (action) {
    case 'apply':
      return teacher.api.post(`/jobs/${jobId}/applications`);
    case 'invite':
      return admin.api.post(`/jobs/${jobId}/invitations`).send({ teacherIds: [teacherId] });
    case 'cancel':
    case 'complete':
      return admin.api.post(`/jobs/${jobId}/${action}`);
    case 'suspend':
    case 'reinstate':
      return verifier.api.post(`/verification/users/${teacherId}/${action}`).send({ note: 'Note' });
    case 'delete':
      return teacher.api.delete('/me');
    case 'confirm':
    case 'release':
      return sendAction(admin, application, action);
    default:
      return sendAction(teacher, application, action);
  }
}

const listOverlaps = (shifts) =>
  shifts.filter((shift) => shifts.some((other) => other !== shift && isOverlapping(shift, other)));

function assertInvariants(world) {
  const allShifts = world.jobs.flatMap(({ shifts }) => shifts);
  for (const id of Object.keys(world.statuses)) {
    expect(listOverlaps(allShifts.filter(({ teacherId }) => teacherId === id))).toEqual([]);
  }
  for (const job of world.jobs) {
    const confirmedIds = Object.keys(job.applications).filter(
      (teacherId) => job.applications[teacherId] === 'confirmed',
    );
    const isBooked = job.state === 'filled' || (job.state === 'completed' && job.filledBy);
    expect(listOverlaps(job.shifts)).toEqual([]);
    expect(confirmedIds).toEqual(isBooked ? [job.filledBy] : []);
  }
}

/** Returns the actions of the step that had an effect. */
async function runStep(fixture, { minutes, intents }) {
  server.clock.advanceTime({ minutes });
  const worldBefore = await readWorld(fixture);
  const commands = intents.map((intent) => selectCommand(worldBefore, intent));
  const applicationRows = await selectAll(applications);

  const responses = await Promise.all(
    commands.map((command) => sendCommand(fixture, command, applicationRows)),
  );

  const worldAfter = await readWorld(fixture);
  const description = JSON.stringify(commands);
  expect(Math.max(...responses.map(({ status }) => status)), description).toBeLessThan(500);
  assertInvariants(worldAfter);
  expect(listSerialOutcomes(worldBefore, commands), description).toContainEqual(worldAfter);
  return commands.filter((command) => hasEffect(worldBefore, command)).map(({ action }) => action);
}

it('follows the booking model through random actions', { timeout: 300_000 }, async () => {
  const effectiveActions = [];
  const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    const fixture = await createFixture();
    for (const step of steps) {
      effectiveActions.push(...(await runStep(fixture, step)));
    }
  });

  await fc.assert(property, { seed: 20270204, numRuns: 20, unbiased: true, endOnFailure: true });

  expect(new Set(effectiveActions)).toEqual(new Set(Object.keys(ACTION_WEIGHTS)));
});

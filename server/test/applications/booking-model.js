import { isOverlapping } from '../support/reference-matching.js';

// The booking rules on plain data, written independently of the server. A `world` is
// `{now, statuses, jobs}`: `statuses` maps a teacher's id to their status, and each job has its
// `shifts` and `applications`, which maps a teacher's id to a state.

const INACTIVE_STATES = [undefined, 'declined', 'withdrawn', 'lost'];
const OPEN_STATES = ['invited', 'applied', 'accepted'];
const ACTIVE_STATES = [...OPEN_STATES, 'confirmed'];

const isActive = (world, job) => ['open', 'filled'].includes(job.state) && job.endsAt > world.now;
const isOpen = (world, job) => job.state === 'open' && isActive(world, job);
const isVerified = (world, teacherId) => world.statuses[teacherId] === 'verified';
const listUnfinishedShifts = (world, job) => job.shifts.filter(({ endsAt }) => endsAt > world.now);

const hasOverlap = (world, job, teacherId) =>
  world.jobs
    .flatMap(({ shifts }) => shifts)
    .filter((booked) => booked.teacherId === teacherId)
    .some((booked) =>
      listUnfinishedShifts(world, job).some((shift) => isOverlapping(booked, shift)),
    );

const canTakeJob = (world, job, teacherId) =>
  isOpen(world, job) && isVerified(world, teacherId) && !hasOverlap(world, job, teacherId);

function moveApplication(job, teacherId, sourceStates, targetState) {
  if (sourceStates.includes(job.applications[teacherId])) {
    job.applications[teacherId] = targetState;
  }
}

function moveApplications(job, sourceStates, targetState) {
  for (const teacherId of Object.keys(job.applications)) {
    moveApplication(job, teacherId, sourceStates, targetState);
  }
}

function assignShifts(world, job, teacherId) {
  job.filledBy = teacherId;
  for (const shift of listUnfinishedShifts(world, job)) {
    shift.teacherId = teacherId;
  }
}

function splitCurrentShift(world, job) {
  const [shift] = listUnfinishedShifts(world, job);
  if (shift.teacherId && shift.startsAt < world.now) {
    const parts = [
      { ...shift, endsAt: world.now },
      { ...shift, startsAt: world.now },
    ];
    job.shifts.splice(job.shifts.indexOf(shift), 1, ...parts);
  }
}

function confirmTeacher(world, job, teacherId) {
  job.applications[teacherId] = 'confirmed';
  job.state = 'filled';
  assignShifts(world, job, teacherId);
  moveApplications(job, OPEN_STATES, 'lost');
  for (const otherJob of world.jobs.filter((other) => hasOverlap(world, other, teacherId))) {
    moveApplication(otherJob, teacherId, OPEN_STATES, 'withdrawn');
  }
}

function withdrawTeacher(world, job, teacherId, sourceStates, { noShow = false } = {}) {
  if (!isActive(world, job)) {
    return;
  }
  if (job.applications[teacherId] === 'confirmed') {
    if (!noShow) {
      splitCurrentShift(world, job);
    }
    assignShifts(world, job, null);
    job.state = 'open';
  }
  moveApplication(job, teacherId, sourceStates, 'withdrawn');
}

function deactivateTeacher(world, teacherId, status) {
  if (world.statuses[teacherId] !== 'deleted') {
    world.statuses[teacherId] = status;
    world.jobs.forEach((job) => withdrawTeacher(world, job, teacherId, ACTIVE_STATES));
  }
}

/** Each changes `world`, or leaves it as it is where the server must refuse or do nothing. */
const EFFECTS = {
  apply(world, job, teacherId) {
    if (canTakeJob(world, job, teacherId)) {
      moveApplication(job, teacherId, INACTIVE_STATES, 'applied');
    }
  },
  invite(world, job, teacherId) {
    if (canTakeJob(world, job, teacherId)) {
      moveApplication(job, teacherId, INACTIVE_STATES, 'invited');
    }
  },
  accept(world, job, teacherId) {
    if (canTakeJob(world, job, teacherId) && job.applications[teacherId] === 'invited') {
      job.applications[teacherId] = 'accepted';
      if (job.autoConfirm) {
        confirmTeacher(world, job, teacherId);
      }
    }
  },
  decline(world, job, teacherId) {
    if (isVerified(world, teacherId)) {
      moveApplication(job, teacherId, ['invited'], 'declined');
    }
  },
  confirm(world, job, teacherId) {
    const isConfirmable = ['applied', 'accepted'].includes(job.applications[teacherId]);
    if (isConfirmable && canTakeJob(world, job, teacherId)) {
      confirmTeacher(world, job, teacherId);
    }
  },
  withdraw: (world, job, teacherId) =>
    withdrawTeacher(world, job, teacherId, ['applied', 'accepted', 'confirmed']),
  release: (world, job, teacherId) =>
    withdrawTeacher(world, job, teacherId, ['confirmed'], { noShow: true }),
  cancel(world, job) {
    if (isActive(world, job)) {
      splitCurrentShift(world, job);
      assignShifts(world, job, null);
      moveApplications(job, ACTIVE_STATES, 'withdrawn');
      job.state = 'cancelled';
    }
  },
  complete(world, job) {
    if (job.state !== 'cancelled' && job.endsAt <= world.now) {
      moveApplications(job, OPEN_STATES, 'lost');
      job.state = 'completed';
    }
  },
  suspend: (world, _job, teacherId) => deactivateTeacher(world, teacherId, 'suspended'),
  delete: (world, _job, teacherId) => deactivateTeacher(world, teacherId, 'deleted'),
  reinstate(world, _job, teacherId) {
    if (world.statuses[teacherId] === 'suspended') {
      world.statuses[teacherId] = 'verified';
    }
  },
};

/** Returns a copy of `world` as it is after the command. */
export function applyCommand(world, { action, jobId, teacherId }) {
  const nextWorld = structuredClone(world);
  const job = nextWorld.jobs.find(({ id }) => id === jobId);
  EFFECTS[action](nextWorld, job, teacherId);
  return nextWorld;
}

/** Lists the worlds that result from running `commands` one at a time, in every order. */
export const listSerialOutcomes = (world, commands) =>
  commands.length === 0
    ? [world]
    : commands.flatMap((command, index) =>
        listSerialOutcomes(applyCommand(world, command), commands.toSpliced(index, 1)),
      );

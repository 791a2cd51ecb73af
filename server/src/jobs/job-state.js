import { ConflictError } from '../common/api-error.js';

/** Returns the error code for why nobody can apply, invite, accept or confirm, or null. */
export function getClosedReason(job, now) {
  if (job.state === 'cancelled') {
    return 'job_cancelled';
  }
  if (job.state === 'completed' || job.endsAt <= now) {
    return 'job_ended';
  }
  return job.state === 'filled' ? 'job_filled' : null;
}

export const isJobOpen = (job, now) => getClosedReason(job, now) === null;

/** Open or filled, with a shift that has not ended. */
export const isJobActive = (job, now) => [null, 'job_filled'].includes(getClosedReason(job, now));

const createClosedError = (job, now) =>
  new ConflictError(
    getClosedReason(job, now),
    `Job ${job.id} has state=${job.state} endsAt=${job.endsAt.toISOString()}`,
  );

export function assertJobOpen(job, now) {
  if (!isJobOpen(job, now)) {
    throw createClosedError(job, now);
  }
}

export function assertJobActive(job, now) {
  if (!isJobActive(job, now)) {
    throw createClosedError(job, now);
  }
}

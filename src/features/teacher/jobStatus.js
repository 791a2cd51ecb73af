const CLOSURE_REASONS = ['job_filled', 'job_cancelled', 'job_ended'];

/** Why the job takes no more applications. Null while it is open, and for its booked teacher. */
export const getClosureReason = ({ teacherView: { application, unavailableReason } }) =>
  application?.state !== 'confirmed' && CLOSURE_REASONS.includes(unavailableReason)
    ? unavailableReason
    : null;

/**
 * The teacher's own part in the job: invited, applied, accepted, declined, booked, worked, reopened
 * or a withdrawal cause. Null when there is no application, or the closure reason supersedes it.
 */
export const getApplicationStatus = (job) => {
  const { application } = job.teacherView;
  if (!application || application.withdrawalCause === 'job_cancelled') return null;

  if (application.state === 'confirmed') return job.isActive ? 'booked' : 'worked';
  if (application.state === 'withdrawn') return application.withdrawalCause;
  if (application.state === 'declined') return 'declined';
  if (getClosureReason(job)) return null;
  return application.state === 'lost' ? 'reopened' : application.state;
};

// A killed worker's task runs again after this, at the next maintenance pass.
const TASK_TIMEOUT_SECONDS = 60;
const SCHEDULED_TASK_TIMEOUT_SECONDS = 600;
export const MAINTENANCE_INTERVAL_SECONDS = 10;

// Twelve retries, doubling from two seconds, span about three hours.
const defineQueue = (name, workerCount) => ({
  name,
  workerCount,
  pollingIntervalSeconds: 2,
  options: {
    expireInSeconds: TASK_TIMEOUT_SECONDS,
    retryLimit: 12,
    retryDelay: 2,
    retryBackoff: true,
  },
});

// Each run handles everything that is due, so a missed run is made up by the next.
const defineScheduledQueue = (name, cron) => ({
  name,
  cron,
  workerCount: 1,
  pollingIntervalSeconds: 10,
  options: { expireInSeconds: SCHEDULED_TASK_TIMEOUT_SECONDS, retryLimit: 2, retryDelay: 60 },
});

/** Bulk deliveries have their own queue and workers, so they never delay another kind. */
export const Queue = {
  ANNOUNCE_JOB: defineQueue('announce-job', 2),
  DELIVER_PRIORITY: defineQueue('deliver-priority', 7),
  DELIVER_BULK: defineQueue('deliver-bulk', 12),
  SEND_TEAM_INVITATION: defineQueue('send-team-invitation', 1),
  SEND_JOB_REMINDERS: defineScheduledQueue('send-job-reminders', '* * * * *'),
  COMPLETE_JOBS: defineScheduledQueue('complete-jobs', '*/5 * * * *'),
  SEND_POLICE_VET_REMINDERS: defineScheduledQueue('send-police-vet-reminders', '0 9-17 * * *'),
  DELETE_EXPIRED_CREDENTIALS: defineScheduledQueue('delete-expired-credentials', '10 * * * *'),
  DELETE_EXPIRED_INVITATIONS: defineScheduledQueue('delete-expired-invitations', '10 1 * * *'),
  DELETE_UNATTACHED_FILES: defineScheduledQueue('delete-unattached-files', '20 1 * * *'),
  PURGE_DELETED_USERS: defineScheduledQueue('purge-deleted-users', '30 1 * * *'),
};

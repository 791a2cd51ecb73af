export const ROLES = ['teacher', 'provider_admin', 'verifier'];
export const USER_STATUSES = ['pending', 'verified', 'rejected', 'suspended', 'deleted'];
export const SECTORS = ['ece', 'primary', 'secondary'];
export const ORGANISATION_TYPES = ['school', 'ece'];
export const ORGANISATION_STATUSES = ['pending', 'verified', 'rejected'];
export const TEACHER_PREFERENCES = ['favourite', 'blocked'];
export const CHECK_KINDS = ['id', 'police_vet', 'registration'];
export const CHECK_RESULTS = ['pending', 'pass', 'fail'];

// The order is that of a provider's job list. A draft exists only on the phone.
export const JOB_STATES = ['open', 'filled', 'completed', 'cancelled'];
export const ACTIVE_JOB_STATES = ['open', 'filled'];

export const APPLICATION_ORIGINS = ['invite', 'apply'];
// The order is that of a job's applicant list.
export const APPLICATION_STATES = [
  'confirmed',
  'accepted',
  'applied',
  'invited',
  'declined',
  'withdrawn',
  'lost',
];
export const OPEN_APPLICATION_STATES = ['invited', 'applied', 'accepted'];
export const CONFIRMABLE_APPLICATION_STATES = ['applied', 'accepted'];
export const WITHDRAWABLE_APPLICATION_STATES = [...CONFIRMABLE_APPLICATION_STATES, 'confirmed'];
export const ACTIVE_APPLICATION_STATES = [...OPEN_APPLICATION_STATES, 'confirmed'];
export const WITHDRAWAL_CAUSES = [
  'teacher_withdrew',
  'overlapping_booking',
  'released',
  'job_cancelled',
  'teacher_unavailable',
];

export const NOTIFICATION_KINDS = [
  'new_job',
  'invited',
  'confirmed',
  'answered',
  'cancelled',
  'verification',
  'filled',
  'reopened',
  'reminder',
  'applied',
  'accepted',
  'declined',
  'withdrawn',
  'question',
];
export const DELIVERY_CHANNELS = ['push', 'email'];
export const DELIVERY_STATUSES = ['sent', 'failed'];

export const AUDIT_ACTIONS = [
  'submitted',
  'resubmitted',
  'document_uploaded',
  'document_viewed',
  'changes_requested',
  'check_passed',
  'check_failed',
  'note_added',
  'approved',
  'rejected',
  'changes_approved',
  'changes_rejected',
  'suspended',
  'reinstated',
  'removed_from_team',
  'deleted',
];

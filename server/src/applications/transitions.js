import { ConflictError } from '../common/api-error.js';
import {
  ACTIVE_APPLICATION_STATES,
  CONFIRMABLE_APPLICATION_STATES,
  OPEN_APPLICATION_STATES,
  WITHDRAWABLE_APPLICATION_STATES,
} from '../common/enums.js';

// The state of a teacher who has no application for the job.
const NONE = 'none';
const INACTIVE_STATES = [NONE, 'declined', 'withdrawn', 'lost'];

/** Every change of an application's state, by event. */
const TRANSITIONS = {
  apply: { from: INACTIVE_STATES, to: 'applied', origin: 'apply' },
  invite: { from: INACTIVE_STATES, to: 'invited', origin: 'invite' },
  accept: { from: ['invited'], to: 'accepted', impliedBy: 'confirmed' },
  decline: { from: ['invited'], to: 'declined' },
  confirm: { from: CONFIRMABLE_APPLICATION_STATES, to: 'confirmed' },
  lose: { from: OPEN_APPLICATION_STATES, to: 'lost' },
  bookElsewhere: { from: OPEN_APPLICATION_STATES, to: 'withdrawn', cause: 'overlapping_booking' },
  withdraw: { from: WITHDRAWABLE_APPLICATION_STATES, to: 'withdrawn', cause: 'teacher_withdrew' },
  release: { from: ['confirmed'], to: 'withdrawn', cause: 'released' },
  cancelJob: { from: ACTIVE_APPLICATION_STATES, to: 'withdrawn', cause: 'job_cancelled' },
  deactivateTeacher: {
    from: ACTIVE_APPLICATION_STATES,
    to: 'withdrawn',
    cause: 'teacher_unavailable',
  },
};

/** Stands for an application that is not stored yet. */
export const createBlankApplication = (jobId, teacherId) => ({ jobId, teacherId, state: NONE });

export const canTransition = ({ state }, event) => TRANSITIONS[event].from.includes(state);

/** Whether the event's result already holds, in which case a retry changes nothing. */
export const hasResultOf = ({ state }, event) =>
  state === TRANSITIONS[event].to || state === TRANSITIONS[event].impliedBy;

/** Returns the application as it is after `event`. */
export function applyTransition(application, event, now, reason) {
  if (!canTransition(application, event)) {
    throw new ConflictError(
      'invalid_transition',
      `event=${event} is not allowed from state=${application.state}`,
    );
  }
  const { to, origin = application.origin, cause = null } = TRANSITIONS[event];
  return {
    ...application,
    state: to,
    origin,
    withdrawalCause: cause,
    reason: reason || null,
    confirmedAt: to === 'confirmed' ? now : application.confirmedAt,
    updatedAt: now,
  };
}

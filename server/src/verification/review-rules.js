import { findLatestCheck, findCurrentCheck, listRequiredCheckKinds } from '../users/checks.js';

export const REVIEWED_ROLES = ['teacher', 'provider_admin'];

export function listReviewActions({ status, pendingChanges }) {
  const actionsByStatus = {
    pending: ['approve', 'reject'],
    rejected: [],
    verified: pendingChanges ? ['approve', 'reject', 'suspend'] : ['suspend'],
    suspended: ['reinstate'],
  };
  return actionsByStatus[status];
}

/** A changed registration must pass before its approval. An undecided police vet renewal need not. */
export function listUnpassedCheckKinds({ teacher, pendingChanges }, checks) {
  const isQualified = pendingChanges?.qualified ?? teacher?.qualified;
  return listRequiredCheckKinds(isQualified).filter((kind) => {
    const check =
      kind === 'registration' ? findLatestCheck(checks, kind) : findCurrentCheck(checks, kind);
    return check?.result !== 'pass';
  });
}

const hasVerifiedRole = (account, role) => account.role === role && account.status === 'verified';
const isTeacher = (account) => hasVerifiedRole(account, 'teacher');
const isAdmin = (account) =>
  hasVerifiedRole(account, 'provider_admin') && account.organisationStatus === 'verified';

export const ACCESS_POLICY = Symbol('ACCESS_POLICY');

/** Who may call a route. A route that names no policy is denied to everyone. */
export const Access = {
  PUBLIC: { isPublic: true },
  SIGNED_IN: { isAllowed: () => true },
  /** Has finished onboarding, whatever the verifier decided, and is not suspended. */
  ONBOARDED: { isAllowed: (account) => account.role !== null && account.status !== 'suspended' },
  TEACHER: { isAllowed: isTeacher },
  ADMIN: { isAllowed: isAdmin },
  TEACHER_OR_ADMIN: { isAllowed: (account) => isTeacher(account) || isAdmin(account) },
  VERIFIER: { isAllowed: (account) => hasVerifiedRole(account, 'verifier') },
};

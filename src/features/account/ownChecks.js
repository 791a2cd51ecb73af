import { getZonedDate } from '../../common/utils/dates';
import { formatDateWithYear } from '../../common/utils/formatters';
import i18n from '../../i18n';
import { formatCheckKind, getCheckResultBadge } from './checkLabels';

const formatDatedLine = (key, date) =>
  i18n.t(`account.checks.${key}`, { date: formatDateWithYear(date) });

const isPassedPoliceVet = ({ kind, result }) => kind === 'police_vet' && result === 'pass';

/** A verifier can record an admin's police vet by reference, but a teacher's needs the file. */
export const isDocumentMissing = (check, user) =>
  check.kind === 'police_vet' &&
  check.result === 'pending' &&
  !check.file &&
  user.role === 'teacher';

export const hasPendingRenewal = ({ checks }) =>
  checks.some(({ kind, isReplacement }) => kind === 'police_vet' && isReplacement);

const getSubtitle = (check, user) => {
  if (check.kind === 'registration') {
    const { registrationNo } = { ...user.teacher, ...(check.isReplacement && user.pendingChanges) };
    return i18n.t('account.checks.registrationNo', { registrationNo });
  }
  if (isPassedPoliceVet(check)) {
    const key = user.isPoliceVetRenewalDue ? 'dueSince' : 'renewBy';
    return formatDatedLine(key, user.policeVetRenewalDate);
  }
  // A police vet can fail without a date.
  if (check.result !== 'pending' && check.checkedAt)
    return formatDatedLine('checked', check.checkedAt);
  if (check.file) return formatDatedLine('sent', getZonedDate(check.uploadedAt, user.timeZone));
  if (check.result === 'fail') return null;
  return i18n.t(
    isDocumentMissing(check, user) ? 'account.checks.missing' : 'account.checks.optional',
  );
};

const getBadge = (check, user) => {
  if (isDocumentMissing(check, user)) {
    return { tone: 'danger', label: i18n.t('account.checks.needed') };
  }
  if (isPassedPoliceVet(check) && user.isPoliceVetRenewalDue) {
    return { tone: 'warning', label: i18n.t('account.checks.due') };
  }
  return getCheckResultBadge(check.result);
};

const getUploadLabel = (check, user) => {
  if (check.kind === 'registration') return null;
  if (user.status === 'verified' && !check.isReplacement) {
    const canRenew = check.kind === 'police_vet' && !hasPendingRenewal(user);
    return canRenew ? i18n.t('account.documents.renew') : null;
  }
  if (user.status === 'pending' && check.result === 'pass') return null;
  return i18n.t(check.file ? 'account.documents.replace' : 'account.documents.add');
};

/** How `check` appears to the `user` who owns it. */
export const describeOwnCheck = (check, user) => ({
  title: check.isReplacement
    ? i18n.t(`account.checks.replacements.${check.kind}`)
    : formatCheckKind(check.kind),
  subtitle: getSubtitle(check, user),
  badge: getBadge(check, user),
  uploadLabel: getUploadLabel(check, user),
});

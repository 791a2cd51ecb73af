import i18n from '../../i18n';

export const CHECK_ICONS = {
  id: 'id-card',
  police_vet: 'shield-checkmark',
  registration: 'school',
};

const RESULT_BADGES = {
  pending: { tone: 'warning' },
  pass: { tone: 'success', icon: 'checkmark' },
  fail: { tone: 'danger', icon: 'close' },
};

export const formatCheckKind = (kind) => i18n.t(`account.checks.kinds.${kind}`);

/** Returns `Badge` props. */
export const getCheckResultBadge = (result) => ({
  ...RESULT_BADGES[result],
  label: i18n.t(`account.checks.results.${result}`),
});

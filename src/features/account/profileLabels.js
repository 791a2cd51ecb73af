import i18n from '../../i18n';

/** "Ponsonby, Auckland". Missing and repeated names are omitted. */
export const formatLocality = (...names) => [...new Set(names.filter(Boolean))].join(', ');

export const formatQualification = (isQualified) =>
  i18n.t(isQualified ? 'account.qualifications.qualified' : 'account.qualifications.unqualified');

export const formatOrganisationType = (type) => i18n.t(`account.organisationTypes.${type}`);

/** `fieldName` is a key of `pendingChanges`. */
export const formatChangedValue = (fieldName, value) => {
  if (fieldName === 'qualified') return formatQualification(value);
  if (fieldName === 'organisationType') return formatOrganisationType(value);
  return value ?? i18n.t('account.pendingChanges.noValue');
};

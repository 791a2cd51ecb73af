import { getZonedDate } from '../../common/utils/dates';
import { formatDateWithYear, formatPhone } from '../../common/utils/formatters';
import i18n from '../../i18n';
import { formatLocality, formatOrganisationType } from '../account/profileLabels';
import { formatSector } from '../jobs/jobLabels';

/** "Qualified teacher" */
export const formatTeacherQualification = (isQualified) =>
  i18n.t(isQualified ? 'verifier.qualified' : 'verifier.unqualified');

const VALUE_FORMATTERS = {
  phone: formatPhone,
  qualified: formatTeacherQualification,
  sectors: (sectors) => sectors.map(formatSector).join(', '),
  area: ({ localityName, region }) => formatLocality(localityName, region),
  organisationType: formatOrganisationType,
  organisationStatus: (status) => i18n.t(`common.userStatuses.${status}`),
  vettingConsentAt: (instant) => formatDateWithYear(getZonedDate(instant)),
};

export const formatFieldName = (field) => i18n.t(`verifier.fields.${field}`);

export const formatFieldValue = (field, value) => {
  if (value === null) return i18n.t('verifier.noValue');

  return VALUE_FORMATTERS[field]?.(value) ?? value;
};

export const getPersonFields = ({
  displayName,
  email,
  phone,
  teacher,
  admin,
  vettingConsentAt,
}) => ({
  displayName,
  email,
  phone,
  ...(teacher && {
    qualified: teacher.qualified,
    registrationNo: teacher.registrationNo,
    sectors: teacher.sectors,
    area: teacher,
  }),
  ...(admin && { jobTitle: admin.jobTitle }),
  vettingConsentAt,
});

export const getOrganisationFields = (organisation) => ({
  organisationName: organisation.name,
  organisationType: organisation.type,
  licenceNo: organisation.licenceNo,
  address: organisation.address,
  area: organisation,
  organisationStatus: organisation.status,
});

const CHANGE_ACTIONS = { approve: 'approveChanges', reject: 'rejectChanges' };

/** The i18n key of an action's strings. With `pendingChanges`, approve and reject decide those. */
export const getActionKey = ({ pendingChanges }, action) =>
  `verifier.actions.${(pendingChanges && CHANGE_ACTIONS[action]) ?? action}`;

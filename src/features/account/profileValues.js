import { formatPhone } from '../../common/utils/formatters';
import i18n from '../../i18n';
import { formatLocality } from './profileLabels';

export const EMPTY_PROFILE_VALUES = {
  displayName: '',
  phone: '',
  photo: null,
  sectors: [],
  qualified: null,
  registrationNo: '',
  homeLocality: null,
  radiusKm: 15,
  availableDays: [1, 2, 3, 4, 5],
  jobTitle: '',
  organisationName: '',
  organisationType: null,
  licenceNo: '',
  organisationLocality: null,
  address: '',
  idDocument: null,
  policeVetDocument: null,
  vettingConsent: false,
};

export const DOCUMENT_FIELD_BY_KIND = { id: 'idDocument', police_vet: 'policeVetDocument' };

const getTeacherValues = (teacher) => ({
  photo: teacher.photoId && {
    id: teacher.photoId,
    name: i18n.t('account.fields.photo.current'),
    contentType: 'image/jpeg',
  },
  sectors: teacher.sectors,
  qualified: teacher.qualified,
  registrationNo: teacher.registrationNo,
  homeLocality: {
    label: formatLocality(teacher.localityName, teacher.region),
    point: teacher.homePoint,
  },
  radiusKm: teacher.radiusKm,
  availableDays: teacher.availableDays,
});

const getAdminValues = ({ jobTitle, organisation }) => ({
  jobTitle,
  organisationName: organisation.name,
  organisationType: organisation.type,
  licenceNo: organisation.licenceNo,
  organisationLocality: {
    label: formatLocality(organisation.localityName, organisation.region),
    point: organisation.point,
  },
  address: organisation.address,
  arrivalInstructions: organisation.arrivalInstructions,
});

const getStoredValues = ({ displayName, phone, teacher, admin }) => ({
  displayName,
  phone: phone && formatPhone(phone),
  ...(teacher && getTeacherValues(teacher)),
  ...(admin && getAdminValues(admin)),
});

/** The form values of `user`. The keys of `pendingChanges` are also field names. */
export const getProfileValues = (user) => {
  const values = { ...getStoredValues(user), ...user.pendingChanges };
  const presentEntries = Object.entries(values).filter(([, value]) => value !== null);

  return { ...EMPTY_PROFILE_VALUES, ...Object.fromEntries(presentEntries) };
};

export const serialiseTeacher = (values) => ({
  photoId: values.photo && values.photo.id,
  sectors: values.sectors,
  qualified: values.qualified,
  registrationNo: values.registrationNo,
  homePoint: values.homeLocality?.point,
  radiusKm: values.radiusKm,
  availableDays: values.availableDays,
});

export const serialiseOrganisation = (values) => ({
  name: values.organisationName,
  type: values.organisationType,
  licenceNo: values.licenceNo,
  point: values.organisationLocality?.point,
  address: values.address,
  arrivalInstructions: values.arrivalInstructions,
});

const omitIfEmpty = (section) =>
  Object.values(section).some((value) => value !== undefined) ? section : undefined;

/** The body of PATCH /me. A field missing from `values` keeps its stored value. */
export const createProfileUpdate = (values) => ({
  displayName: values.displayName,
  phone: values.phone,
  teacher: omitIfEmpty(serialiseTeacher(values)),
  admin: omitIfEmpty({ jobTitle: values.jobTitle }),
  organisation: omitIfEmpty(serialiseOrganisation(values)),
});

/** Sending a verified value withdraws the pending change to it. */
export const createWithdrawalUpdate = (user) => {
  const verifiedEntries = Object.entries(getStoredValues(user)).filter(
    ([fieldName]) => fieldName in user.pendingChanges,
  );

  return createProfileUpdate(Object.fromEntries(verifiedEntries));
};

import { array, boolean, mixed, number, object, string } from 'yup';

import i18n from '../../i18n';

// The server validates the numbering plan, so any separators are accepted around 8 to 15 digits.
const PHONE_PATTERN = /^\D*(\d\D*){8,15}$/;

const getRequiredMessage = (fieldName) => i18n.t(`account.fields.${fieldName}.required`);
const requireText = (fieldName) => string().trim().required(getRequiredMessage(fieldName));
const requireValue = (fieldName) => mixed().required(getRequiredMessage(fieldName));

const displayName = requireText('displayName');
const phone = requireText('phone').matches(PHONE_PATTERN, {
  message: i18n.t('account.fields.phone.invalid'),
  excludeEmptyString: true,
});

// Each schema is one form section. `ProfileFields` renders its fields in this order.

export const verifierDetailsSchema = object({ displayName });

export const teacherDetailsSchema = object({ displayName, phone, photo: mixed().nullable() });

export const adminDetailsSchema = object({ displayName, jobTitle: requireText('jobTitle'), phone });

export const teachingSchema = object({
  sectors: array().min(1, getRequiredMessage('sectors')),
  qualified: requireValue('qualified'),
  registrationNo: string().when('qualified', {
    is: true,
    then: () => requireText('registrationNo'),
  }),
});

export const areaSchema = object({
  homeLocality: requireValue('homeLocality'),
  radiusKm: number(),
  availableDays: array(),
});

export const organisationSchema = object({
  organisationName: requireText('organisationName'),
  organisationType: requireValue('organisationType'),
  licenceNo: requireText('licenceNo'),
});

export const addressSchema = object({
  organisationLocality: requireValue('organisationLocality'),
  address: requireText('address'),
});

export const arrivalSchema = addressSchema.shape({ arrivalInstructions: string() });

export const documentsSchema = object({
  idDocument: requireValue('idDocument'),
  policeVetDocument: mixed().nullable(),
  vettingConsent: boolean().isTrue(getRequiredMessage('vettingConsent')),
});

export const createDocumentSchema = (fieldName) => object({ [fieldName]: requireValue(fieldName) });

import { setNestedObjectValues } from 'formik';

import { getErrorMessage } from '../../common/utils/errors';
import i18n from '../../i18n';

const FIELD_NAME_BY_REQUEST_FIELD = {
  adminName: 'displayName',
  documents: 'idDocument',
  homePoint: 'homeLocality',
  name: 'organisationName',
  photoId: 'photo',
  point: 'organisationLocality',
  type: 'organisationType',
};

const getFieldName = (requestPath) => {
  const [requestField] = requestPath.replace(/^(teacher|admin|organisation)\./, '').split('.');

  return FIELD_NAME_BY_REQUEST_FIELD[requestField] ?? requestField;
};

const getFieldMessage = (error, fieldName) => {
  const fallbackMessage =
    error.code === 'validation_failed' ? i18n.t('account.form.invalid') : getErrorMessage(error);

  return i18n.t(`account.fields.${fieldName}.invalid`, { defaultValue: fallbackMessage });
};

/** The fields of `schema` that the server refused with `error`. */
export const getInvalidFieldNames = (error, schema) => {
  const fieldNames =
    error.code === 'licence_taken'
      ? ['licenceNo']
      : error.fieldErrors.map(({ field }) => getFieldName(field));

  return fieldNames.filter((fieldName) => fieldName in schema.fields);
};

export const showFieldErrors = (formik, error, schema) => {
  const errors = Object.fromEntries(
    getInvalidFieldNames(error, schema).map((name) => [name, getFieldMessage(error, name)]),
  );

  formik.setTouched(setNestedObjectValues(errors, true), false);
  formik.setErrors(errors);
};

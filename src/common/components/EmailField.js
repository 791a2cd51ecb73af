import { useTranslation } from 'react-i18next';

import { getTextFieldProps } from '../utils/forms';
import TextField from './TextField';

/** The `email` field of `formik`, which the return key submits. Other props are `TextField`'s. */
const EmailField = ({ formik, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      {...getTextFieldProps(formik, 'email')}
      placeholder={t('common.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={formik.submitForm}
      {...fieldProps}
    />
  );
};

export default EmailField;

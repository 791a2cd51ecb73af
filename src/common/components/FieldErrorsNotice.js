import { useTranslation } from 'react-i18next';

import Text from './Text';

/** Belongs beside a form's submit button, because an invalid field can be scrolled out of view. */
const FieldErrorsNotice = () => {
  const { t } = useTranslation();

  return (
    <Text variant="label" color="danger" align="center">
      {t('common.fieldErrors')}
    </Text>
  );
};

export default FieldErrorsNotice;

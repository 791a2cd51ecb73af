import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../common/components/Button';
import FieldErrorsNotice from '../../../common/components/FieldErrorsNotice';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Text from '../../../common/components/Text';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useIsUploading } from '../hooks/useUpload';

/** `errorMessage` is for an error that no field displays. With `isLocal`, it submits offline too. */
const SubmitFooter = ({ formik, label, errorMessage, isLoading, isLocal = false }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  const hasFieldErrors = formik.submitCount > 0 && !formik.isValid;
  const isDisabled = isUploading || (!isLocal && !isOnline);

  const submitForm = () => {
    Keyboard.dismiss();
    formik.submitForm();
  };

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {!isLocal && <OfflineNotice />}
      {hasFieldErrors && !isDisabled && <FieldErrorsNotice />}
      {isUploading && (
        <Text variant="label" color="textMuted" align="center">
          {t('account.form.uploading')}
        </Text>
      )}
      <Button label={label} isLoading={isLoading} isDisabled={isDisabled} onPress={submitForm} />
    </>
  );
};

export default SubmitFooter;

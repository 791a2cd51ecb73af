import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../common/components/Button';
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
  // The invalid field can be scrolled out of view.
  const hasFieldErrors = formik.submitCount > 0 && !formik.isValid;

  const submitForm = () => {
    Keyboard.dismiss();
    formik.submitForm();
  };

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {!isLocal && <OfflineNotice />}
      {(isUploading || hasFieldErrors) && (
        <Text variant="label" color={isUploading ? 'textMuted' : 'danger'} align="center">
          {t(isUploading ? 'account.form.uploading' : 'account.form.hasErrors')}
        </Text>
      )}
      <Button
        label={label}
        isLoading={isLoading}
        isDisabled={isUploading || (!isLocal && !isOnline)}
        onPress={submitForm}
      />
    </>
  );
};

export default SubmitFooter;

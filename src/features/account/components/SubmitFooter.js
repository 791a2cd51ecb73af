import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Text from '../../../common/components/Text';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getErrorMessage } from '../../../common/utils/errors';
import { useIsUploading } from '../hooks/useUpload';

/** `error` is a request error that no field displays. With `isLocal`, submitting works offline. */
const SubmitFooter = ({ formik, label, error, isLoading, isLocal = false }) => {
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
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import FormField from '../../../common/components/FormField';
import Notice from '../../../common/components/Notice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getErrorMessage } from '../../../common/utils/errors';
import { useSettingsAction } from '../hooks/useSettingsAction';
import { useUpload } from '../hooks/useUpload';
import UploadedFile from './UploadedFile';
import UploadProgress from './UploadProgress';
import UploadSourceSheet from './UploadSourceSheet';

/** `value` is an uploaded API `File`, or null. */
const UploadField = ({ label, hint, error, value, onChange, isPhoto = false }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const settingsAction = useSettingsAction();
  const upload = useUpload(onChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addLabel = t(isPhoto ? 'account.upload.addPhoto' : 'account.upload.addDocument');

  const pickFile = (pickerMethod) => {
    setIsSheetOpen(false);
    upload.pickFile(pickerMethod);
  };

  const getRecoveryAction = () => {
    if (upload.error.code === 'camera_blocked') return settingsAction;
    if (!upload.canRetry) return null;
    return { label: t('common.actions.retry'), isDisabled: !isOnline, onPress: upload.retryUpload };
  };

  if (upload.uploadingFile) {
    return (
      <FormField label={label} hint={hint}>
        <UploadProgress
          fileName={upload.uploadingFile.name}
          progress={upload.progress}
          onCancel={upload.cancelUpload}
        />
      </FormField>
    );
  }

  if (value) {
    return (
      <FormField label={label} hint={hint} error={error}>
        <UploadedFile file={value} onRemove={() => onChange(null)} />
      </FormField>
    );
  }

  return (
    <FormField label={label} hint={isOnline ? hint : t('account.upload.offline')} error={error}>
      {upload.error && (
        <Notice
          tone="danger"
          message={t(`account.upload.errors.${upload.error.code}`, {
            defaultValue: getErrorMessage(upload.error),
          })}
          action={getRecoveryAction()}
        />
      )}
      <Button
        variant="secondary"
        icon={isPhoto ? 'camera' : 'cloud-upload'}
        label={addLabel}
        accessibilityLabel={t('common.labelWithValue', { label, value: addLabel })}
        isLoading={upload.isPicking}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <UploadSourceSheet
        isOpen={isSheetOpen}
        title={label}
        isPhoto={isPhoto}
        onSelect={pickFile}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormField>
  );
};

export default UploadField;

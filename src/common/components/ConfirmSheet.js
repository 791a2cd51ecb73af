import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errors';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import Text from './Text';

/** `message` states the consequence, and `error` is the failed request's error object. */
const ConfirmSheet = ({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  isLoading,
  isDisabled,
  error,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            variant={confirmVariant}
            label={confirmLabel}
            onPress={onConfirm}
            isLoading={isLoading}
            isDisabled={isDisabled}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.notNow')}
            onPress={onClose}
            isDisabled={isLoading}
          />
        </>
      }
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
    </Sheet>
  );
};

export default ConfirmSheet;

import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../utils/errors';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.states.errorTitle')}
      message={message}
      action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
};

export default ErrorState;

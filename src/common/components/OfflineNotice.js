import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import Text from './Text';

/** The reason beside a write that is disabled offline. Renders nothing while online. */
const OfflineNotice = ({ message }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Text variant="label" color="warning" align="center">
      {message ?? t('app.offline.notice')}
    </Text>
  );
};

export default OfflineNotice;

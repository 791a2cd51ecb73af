import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../common/components/IconButton';
import { useUnreadCount } from '../hooks/useUnreadCount';

const AlertsBell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      isTinted
      icon="notifications"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
};

export default AlertsBell;

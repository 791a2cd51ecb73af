import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../common/components/Button';
import NavigationHeader from '../../../common/components/NavigationHeader';
import TabHeader from '../../../common/components/TabHeader';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { spacing } from '../../../theme';
import { useMarkAllRead } from '../hooks/useNotifications';

/** Alerts is a tab for a teacher, and a stack screen for an admin. */
const AlertsHeader = ({ unreadCount }) => {
  const { t } = useTranslation();
  const isTab = useCurrentUser().role === 'teacher';
  const isOnline = useIsOnline();
  const markAllRead = useMarkAllRead();
  const hasUnread = unreadCount > 0;

  const markAllButton = hasUnread && (
    <Button
      variant="text"
      label={t('notifications.markAllRead')}
      isLoading={markAllRead.isPending}
      isDisabled={!isOnline}
      onPress={markAllRead.mutate}
      style={!isTab && styles.stackButton}
    />
  );

  return isTab ? (
    <TabHeader
      eyebrow={
        hasUnread
          ? t('notifications.unreadCount', { count: unreadCount })
          : t('notifications.noneUnread')
      }
      title={t('notifications.title')}
      trailing={markAllButton}
    />
  ) : (
    <NavigationHeader title={t('notifications.title')} trailing={markAllButton} />
  );
};

const styles = StyleSheet.create({
  stackButton: { flexShrink: 1, marginRight: spacing.sm },
});

export default AlertsHeader;

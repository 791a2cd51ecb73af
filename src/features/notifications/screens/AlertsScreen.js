import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import OfflineNotice from '../../../common/components/OfflineNotice';
import PagedList from '../../../common/components/PagedList';
import Screen from '../../../common/components/Screen';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getZonedDate } from '../../../common/utils/dates';
import { formatRelativeDate } from '../../../common/utils/formatters';
import AlertRow from '../components/AlertRow';
import AlertsHeader from '../components/AlertsHeader';
import { useMarkRead, useNotifications, useRefetchNotifications } from '../hooks/useNotifications';
import { useUnreadCount } from '../hooks/useUnreadCount';

const AlertsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { role, timeZone } = useCurrentUser();
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadCount();
  const refetchNotifications = useRefetchNotifications();
  const { mutate: markRead } = useMarkRead();
  const today = getZonedDate(currentTime, timeZone);

  const renderAlert = useCallback(
    ({ item }) => (
      <AlertRow
        notification={item}
        currentTime={currentTime}
        timeZone={timeZone}
        onOpen={({ id, jobId, readAt }) => {
          if (readAt === null) markRead(id);
          if (jobId) navigation.navigate('Job', { jobId });
        }}
      />
    ),
    [currentTime, markRead, navigation, timeZone],
  );

  return (
    <Screen isScrollable={false} header={<AlertsHeader unreadCount={unreadCount} />}>
      <PagedList
        isGrouped
        query={notificationsQuery}
        renderItem={renderAlert}
        getSectionTitle={({ createdAt }) =>
          formatRelativeDate(getZonedDate(createdAt, timeZone), today)
        }
        onRefresh={() => refetchNotifications({ throwOnError: true })}
        header={
          !isOnline && unreadCount > 0 && <OfflineNotice message={t('notifications.offline')} />
        }
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.message.${role}`)}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
            }}
          />
        }
      />
    </Screen>
  );
};

export default AlertsScreen;

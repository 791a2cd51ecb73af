import { useQuery } from '@tanstack/react-query';

import { notificationKeys } from '../../../api/queryKeys';
import { notificationsApi } from '../api/notificationsApi';

/** @returns {number} Zero until the count has loaded. */
export const useUnreadCount = () => {
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount(),
    queryFn: notificationsApi.countUnread,
  });

  return data?.unreadCount ?? 0;
};

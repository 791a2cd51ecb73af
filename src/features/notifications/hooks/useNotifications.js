import { useMutation, useQueryClient } from '@tanstack/react-query';

import { notificationKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { notificationsApi } from '../api/notificationsApi';

export const useNotifications = () =>
  usePagedQuery({
    queryKey: notificationKeys.list(),
    fetchPage: notificationsApi.listNotifications,
  });

/** Returns a function that refetches both the list and the unread count. */
export const useRefetchNotifications = () => {
  const queryClient = useQueryClient();

  return (options) => queryClient.invalidateQueries({ queryKey: notificationKeys.all }, options);
};

/** A failure shows no toast: the job still opens, and the alert stays marked as unread. */
export const useMarkRead = () => {
  const refetchNotifications = useRefetchNotifications();

  return useMutation({
    mutationFn: notificationsApi.markRead,
    onSuccess: () => refetchNotifications(),
    meta: { showsErrorInline: true },
  });
};

export const useMarkAllRead = () => {
  const refetchNotifications = useRefetchNotifications();

  return useMutation({
    mutationFn: notificationsApi.markAllRead,
    onSuccess: () => refetchNotifications(),
  });
};

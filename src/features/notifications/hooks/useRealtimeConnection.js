import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  availabilityKeys,
  bookingKeys,
  hoursKeys,
  jobKeys,
  meKeys,
  notificationKeys,
} from '../../../api/queryKeys';
import { openConnection } from '../../../api/socket';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useServices } from '../../../common/hooks/useServices';
import { useSessionToken } from '../../../common/hooks/useSessionToken';
import { createRefetchScheduler } from '../refetchScheduler';

// Together these keep a continuous stream of events below the limit of 600 requests a minute.
const JOB_COOLDOWN_MS = 500;
const LIST_COOLDOWN_MS = 2000;

const JOB_LIST_KEYS = [jobKeys.lists(), notificationKeys.all];
const BOOKING_KEYS = [bookingKeys.all, hoursKeys.all, availabilityKeys.all];
const RECONNECTION_KEYS = [jobKeys.all, notificationKeys.all, ...BOOKING_KEYS];
const LIST_KEYS_BY_EVENT = {
  'job:new': JOB_LIST_KEYS,
  'application:updated': [...JOB_LIST_KEYS, ...BOOKING_KEYS],
  'question:new': JOB_LIST_KEYS,
  'question:answered': JOB_LIST_KEYS,
};

/** While online, refetches what the server's events change and displays its push messages. */
export const useRealtimeConnection = (watchedJobIds) => {
  const { apiUrl, crashReporter, pushGateway } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionToken();
  const isOnline = useIsOnline();
  const socketRef = useRef(null);
  const [scheduleRefetch] = useState(() => createRefetchScheduler(queryClient));

  const refetchLists = (queryKeys) =>
    queryKeys.forEach((queryKey) => scheduleRefetch(queryKey, LIST_COOLDOWN_MS));

  const refetchUser = useEffectEvent(() => queryClient.invalidateQueries({ queryKey: meKeys.all }));

  const refetchJob = useEffectEvent((jobId, listKeys) => {
    scheduleRefetch(jobKeys.detail(jobId), JOB_COOLDOWN_MS);
    refetchLists(listKeys);
  });

  // The server keeps neither rooms nor missed events between connections.
  const restoreSubscriptions = useEffectEvent((socket) => {
    socket.emit('jobs:watch', { jobIds: watchedJobIds }, () =>
      RECONNECTION_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  });

  const displayPush = useEffectEvent(async (message, acknowledge) => {
    refetchLists([notificationKeys.all]);
    if (message.data.kind === 'verification') refetchUser();
    try {
      acknowledge(await pushGateway.displayNotification(message));
    } catch (error) {
      acknowledge(false);
      crashReporter.captureError(error);
    }
  });

  useEffect(() => {
    if (!isOnline) return undefined;

    const { socket, skipRetryDelay, close } = openConnection({
      apiUrl,
      token,
      onRefused: () => refetchUser(),
    });
    socketRef.current = socket;
    socket.on('connect', () => restoreSubscriptions(socket));
    socket.on('push', (message, acknowledge) => displayPush(message, acknowledge));
    for (const [eventName, listKeys] of Object.entries(LIST_KEYS_BY_EVENT)) {
      socket.on(eventName, ({ jobId }) => refetchJob(jobId, listKeys));
    }
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) skipRetryDelay();
    });

    return () => {
      unsubscribeFromFocus();
      close();
    };
  }, [apiUrl, isOnline, token]);

  useEffect(() => {
    const socket = socketRef.current;
    if (socket?.connected) socket.emit('jobs:watch', { jobIds: watchedJobIds });
  }, [watchedJobIds]);
};

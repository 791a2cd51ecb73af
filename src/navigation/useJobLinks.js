import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { useServices } from '../common/hooks/useServices';
import { useMarkRead } from '../features/notifications/hooks/useNotifications';

const JOB_URL_PATTERN = /^[\w.+-]+:\/\/\/?jobs\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\b/i;

const parseJobId = (url) => url?.match(JOB_URL_PATTERN)?.[1].toLowerCase();

/**
 * Opens the `Job` route for `<scheme>://jobs/<uuid>` links and notification presses, and marks a
 * pressed notification read. Both stay pending while the mounted navigator has no such route, as
 * before sign-in.
 *
 * @returns {() => void} The `onReady` handler for the navigation container.
 */
export const useJobLinks = (navigationRef) => {
  const { pushGateway } = useServices();
  const { mutate: markRead } = useMarkRead();
  const pendingLinkRef = useRef(null);

  const openPendingJob = useCallback(() => {
    const hasJobRoute =
      navigationRef.isReady() && navigationRef.getRootState().routeNames.includes('Job');
    if (!pendingLinkRef.current || !hasJobRoute) return;

    const { jobId, notificationId } = pendingLinkRef.current;
    pendingLinkRef.current = null;
    if (notificationId) markRead(notificationId);
    if (jobId) navigationRef.navigate('Job', { jobId });
  }, [markRead, navigationRef]);

  useEffect(() => {
    const openLink = (link) => {
      if (!link?.jobId && !link?.notificationId) return;
      pendingLinkRef.current = link;
      openPendingJob();
    };
    const openUrl = (url) => openLink({ jobId: parseJobId(url) });

    Linking.getInitialURL().then(openUrl);
    pushGateway.getInitialPress().then(openLink);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromPresses = pushGateway.subscribeToPresses(openLink);

    return () => {
      urlSubscription.remove();
      unsubscribeFromPresses();
    };
  }, [openPendingJob, pushGateway]);

  return openPendingJob;
};

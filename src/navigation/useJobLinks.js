import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { useServices } from '../common/hooks/useServices';

const JOB_URL_PATTERN = /^[\w.+-]+:\/\/\/?jobs\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\b/i;

const parseJobId = (url) => url?.match(JOB_URL_PATTERN)?.[1].toLowerCase();

/**
 * Opens the `Job` route for `<scheme>://jobs/<uuid>` links and notification presses. While the
 * mounted navigator has no such route, as before sign-in, the job id stays pending.
 *
 * @returns {() => void} The `onReady` handler for the navigation container.
 */
export const useJobLinks = (navigationRef) => {
  const { pushGateway } = useServices();
  const pendingJobIdRef = useRef(null);

  const openPendingJob = useCallback(() => {
    const hasJobRoute =
      navigationRef.isReady() && navigationRef.getRootState().routeNames.includes('Job');
    if (!pendingJobIdRef.current || !hasJobRoute) return;

    navigationRef.navigate('Job', { jobId: pendingJobIdRef.current });
    pendingJobIdRef.current = null;
  }, [navigationRef]);

  useEffect(() => {
    const openJob = (jobId) => {
      if (!jobId) return;
      pendingJobIdRef.current = jobId;
      openPendingJob();
    };
    const openUrl = (url) => openJob(parseJobId(url));
    const openNotification = (data) => openJob(data?.jobId);

    Linking.getInitialURL().then(openUrl);
    pushGateway.getInitialPress().then(openNotification);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromPresses = pushGateway.subscribeToPresses(openNotification);

    return () => {
      urlSubscription.remove();
      unsubscribeFromPresses();
    };
  }, [openPendingJob, pushGateway]);

  return openPendingJob;
};

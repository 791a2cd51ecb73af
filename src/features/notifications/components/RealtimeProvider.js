import { useCallback, useMemo, useState } from 'react';

import { usePushRegistration } from '../hooks/usePushPermission';
import { useRealtimeConnection } from '../hooks/useRealtimeConnection';
import { WatchJobsContext } from '../hooks/useWatchedJobs';

// The server's limit for one `jobs:watch` request.
const MAX_WATCHED_JOBS = 200;

/** Smallest group first, so that a long list never displaces the open job. */
const mergeJobIds = (groups) => {
  const jobIds = [...groups].sort((first, second) => first.length - second.length).flat();

  return [...new Set(jobIds)].slice(0, MAX_WATCHED_JOBS);
};

/** Gives a verified teacher's or admin's screens live updates and push notifications. */
const RealtimeProvider = ({ children }) => {
  const [jobIdGroups, setJobIdGroups] = useState([]);
  const watchedJobIds = useMemo(() => mergeJobIds(jobIdGroups), [jobIdGroups]);
  useRealtimeConnection(watchedJobIds);
  usePushRegistration();

  const watchJobs = useCallback((jobIds) => {
    setJobIdGroups((groups) => [...groups, jobIds]);

    return () => setJobIdGroups((groups) => groups.filter((group) => group !== jobIds));
  }, []);

  return <WatchJobsContext value={watchJobs}>{children}</WatchJobsContext>;
};

export default RealtimeProvider;

import { createContext, useContext, useEffect } from 'react';

/** Holds `watchJobs(jobIds)`, which returns the function that stops watching them. */
export const WatchJobsContext = createContext(() => undefined);

/** Receives the realtime events of `jobIds` while the calling component is mounted. */
export const useWatchedJobs = (jobIds = []) => {
  const watchJobs = useContext(WatchJobsContext);
  // Compared by value, so that callers need not memoise the array.
  const serialisedJobIds = JSON.stringify(jobIds);

  useEffect(() => watchJobs(JSON.parse(serialisedJobIds)), [serialisedJobIds, watchJobs]);
};

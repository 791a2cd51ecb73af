import { useQuery, useQueryClient } from '@tanstack/react-query';

import { bookingKeys, jobKeys } from '../../../api/queryKeys';
import { jobsApi } from '../api/jobsApi';

const listCachedJobs = (queryClient, queryKey, getJob) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .flatMap(({ state }) =>
      (state.data?.pages ?? [])
        .flatMap((page) => page.items)
        .map((item) => ({ job: getJob(item), updatedAt: state.dataUpdatedAt })),
    );

const findNewestListedJob = (queryClient, jobId) =>
  [
    ...listCachedJobs(queryClient, jobKeys.lists(), (job) => job),
    ...listCachedJobs(queryClient, bookingKeys.all, (booking) => booking.job),
  ]
    .filter(({ job }) => job.id === jobId)
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];

/** Starts from the job's copy in a cached list, so a listed job opens at once, and offline. */
export const useJob = (jobId) => {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: jobKeys.detail(jobId),
    queryFn: () => jobsApi.getJob(jobId),
    initialData: () => findNewestListedJob(queryClient, jobId)?.job,
    initialDataUpdatedAt: () => findNewestListedJob(queryClient, jobId)?.updatedAt,
  });
};

/** Returns an `onRefresh` handler that refetches the job and every query nested under it. */
export const useRefreshJob = (jobId) => {
  const queryClient = useQueryClient();

  return () =>
    queryClient.invalidateQueries({ queryKey: jobKeys.detail(jobId) }, { throwOnError: true });
};

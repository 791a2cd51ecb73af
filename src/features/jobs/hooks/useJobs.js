import { jobKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { jobsApi } from '../api/jobsApi';

/** A teacher's nearby open jobs, or every job of an admin's organisation. */
export const useJobs = (queryOptions) =>
  usePagedQuery({ queryKey: jobKeys.list(), fetchPage: jobsApi.listJobs, ...queryOptions });

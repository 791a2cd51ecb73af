import { useQuery } from '@tanstack/react-query';

import { jobKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { managementApi } from '../api/managementApi';

export const useShortlist = (jobId) =>
  useQuery({
    queryKey: jobKeys.shortlist(jobId),
    queryFn: () => managementApi.getShortlist(jobId),
  });

export const useApplicants = (jobId) =>
  usePagedQuery({
    queryKey: jobKeys.applications(jobId),
    fetchPage: (params) => managementApi.listApplicants(jobId, params),
  });

export const useCheckRecord = ({ jobId, applicationId }) =>
  useQuery({
    queryKey: jobKeys.checkRecord(jobId, applicationId),
    queryFn: () => managementApi.getCheckRecord(applicationId),
  });

import { useQuery } from '@tanstack/react-query';

import { verificationKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { verificationApi } from '../api/verificationApi';

// No realtime event announces a new applicant.
const LIST_REFETCH_INTERVAL_MS = 30_000;

export const useQueueCounts = () =>
  useQuery({
    queryKey: verificationKeys.counts(),
    queryFn: verificationApi.countQueues,
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
  });

export const usePeople = (filters) =>
  usePagedQuery({
    queryKey: verificationKeys.list(filters),
    fetchPage: ({ cursor }) => verificationApi.listPeople({ ...filters, cursor }),
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
  });

/**
 * Never refetches in the background. That would advance `revision` while the verifier is reading a
 * document in another app, and let them pass a replacement that they have not opened.
 */
export const useReview = (userId) =>
  useQuery({
    queryKey: verificationKeys.detail(userId),
    queryFn: () => verificationApi.getReview(userId),
    gcTime: 0,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

export const useAuditLog = (userId) =>
  usePagedQuery({
    queryKey: verificationKeys.auditLog(userId),
    fetchPage: (page) => verificationApi.listAuditEntries(userId, page),
  });

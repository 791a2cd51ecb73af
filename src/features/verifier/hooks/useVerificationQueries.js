import { useQuery } from '@tanstack/react-query';

import { verificationKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { verificationApi } from '../api/verificationApi';

export const useQueueCounts = () =>
  useQuery({ queryKey: verificationKeys.counts(), queryFn: verificationApi.countQueues });

export const usePeople = (filters) =>
  usePagedQuery({
    queryKey: verificationKeys.list(filters),
    fetchPage: ({ cursor }) => verificationApi.listPeople({ ...filters, cursor }),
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

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { verificationKeys } from '../../../api/queryKeys';
import { verificationApi } from '../api/verificationApi';

const STALE_REVIEW_CODES = ['stale_revision', 'not_found'];

export const isStaleReviewError = (error) => STALE_REVIEW_CODES.includes(error?.code);

/**
 * The one mutation of a review, so that its decisions are sent in turn, each with the `revision` on
 * screen. Its variables hold either a check's `kind` or an `action`.
 */
export const useDecision = ({ id: userId, revision }) => {
  const queryClient = useQueryClient();
  const reviewKey = verificationKeys.detail(userId);

  return useMutation({
    mutationFn: (request) =>
      request.kind
        ? verificationApi.recordCheck(userId, { ...request, revision })
        : verificationApi.recordAction(userId, { ...request, revision }),
    meta: { showsErrorInline: true },
    onSuccess: (review) => {
      queryClient.setQueryData(reviewKey, review);
      queryClient.invalidateQueries({ queryKey: verificationKeys.lists() });
    },
    onError: (error) => {
      if (isStaleReviewError(error)) queryClient.invalidateQueries({ queryKey: reviewKey });
    },
  });
};

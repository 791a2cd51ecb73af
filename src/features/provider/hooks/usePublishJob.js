import { useMutation, useQueryClient } from '@tanstack/react-query';

import { jobDraftKeys, jobKeys } from '../../../api/queryKeys';
import { showToast } from '../../../common/utils/toast';
import i18n from '../../../i18n';
import { postingApi } from '../api/postingApi';
import { useJobDraft } from './useJobDraft';

/** `onPublished(job)` is called even if the admin has gone back to an earlier step meanwhile. */
export const usePublishJob = ({ onPublished }) => {
  const queryClient = useQueryClient();
  const { saveDraft, clearDraft } = useJobDraft();

  return useMutation({
    mutationFn: postingApi.publishJob,
    meta: { showsErrorInline: true },
    // A retry sends the same id, even after a restart, so a lost response makes no second job.
    onMutate: ({ id }) => saveDraft({ id }),
    onSuccess: (job) => {
      clearDraft();
      queryClient.setQueryData(jobKeys.detail(job.id), job);
      queryClient.invalidateQueries({ queryKey: jobDraftKeys.defaults() });
      showToast({ message: i18n.t('postJob.review.published') });
      onPublished(job);
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: jobKeys.lists() });
    },
  });
};

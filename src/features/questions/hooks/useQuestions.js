import { useMutation, useQueryClient } from '@tanstack/react-query';

import { jobKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { questionsApi } from '../api/questionsApi';

export const useQuestions = (jobId) =>
  usePagedQuery({
    queryKey: jobKeys.questions(jobId),
    fetchPage: (params) => questionsApi.listQuestions(jobId, params),
  });

/** A mutation that refetches the job's questions, and the unanswered counts on the job and lists. */
export const useQuestionMutation = (jobId, mutationOptions) => {
  const queryClient = useQueryClient();

  return useMutation({
    ...mutationOptions,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: jobKeys.lists() });
      return queryClient.invalidateQueries({ queryKey: jobKeys.detail(jobId) });
    },
  });
};

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { availabilityKeys, bookingKeys, hoursKeys, jobKeys } from '../../../api/queryKeys';

const AFFECTED_KEYS = [jobKeys.all, bookingKeys.all, hoursKeys.all, availabilityKeys.all];
const STALE_DATA_STATUS_CODES = [404, 409];

/**
 * `useMutation` for a write that changes a job. It stays pending until the affected queries have
 * refetched, and then calls `onSuccess`. They also refetch when a refusal shows that they are stale.
 */
export const useJobMutation = ({ onSuccess, onError, ...mutationOptions }) => {
  const queryClient = useQueryClient();
  const invalidateAffectedQueries = () =>
    Promise.all(AFFECTED_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  return useMutation({
    ...mutationOptions,
    onSuccess: async (data, variables) => {
      await invalidateAffectedQueries();
      onSuccess?.(data, variables);
    },
    onError: (error, variables) => {
      if (STALE_DATA_STATUS_CODES.includes(error.statusCode)) invalidateAffectedQueries();
      onError?.(error, variables);
    },
  });
};

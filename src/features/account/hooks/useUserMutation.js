import { useMutation, useQueryClient } from '@tanstack/react-query';

import { availabilityKeys, jobKeys, meKeys, teamKeys } from '../../../api/queryKeys';

const PROFILE_DEPENDENT_KEYS = [availabilityKeys.all, jobKeys.all, teamKeys.all];

/** A mutation whose response is the current user. */
export const useUserMutation = (mutationOptions) => {
  const queryClient = useQueryClient();

  return useMutation({
    ...mutationOptions,
    onSuccess: async (user) => {
      // A poll that started before the mutation would overwrite `user` with older data.
      await queryClient.cancelQueries({ queryKey: meKeys.all });
      queryClient.setQueryData(meKeys.all, user);
      PROFILE_DEPENDENT_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });
};

import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { availabilityKeys } from '../../../api/queryKeys';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useToday } from '../../../common/hooks/useToday';
import { useUpdateProfile } from '../../account/hooks/useUpdateProfile';
import { teacherApi } from '../api/teacherApi';
import { mergeOverrides } from '../availability';

const OVERRIDES_MUTATION_KEY = ['setOverrides'];
const USUAL_DAYS_MUTATION_KEY = ['setUsualDays'];
// Mutations that share a scope run in series, so rapid taps reach the server in order.
const MUTATION_SCOPE = { id: 'availability' };

const usePendingVariables = (mutationKey) =>
  useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

/** `data` includes the changes still being saved, so a tap shows at once and a failure reverts. */
export const useAvailability = () => {
  const user = useCurrentUser();
  const today = useToday(user.timeZone);
  const query = useQuery({ queryKey: availabilityKeys.all, queryFn: teacherApi.getAvailability });
  const pendingOverrides = usePendingVariables(OVERRIDES_MUTATION_KEY).flat();
  const { teacher } = usePendingVariables(USUAL_DAYS_MUTATION_KEY).at(-1) ?? user;

  return {
    ...query,
    data: query.data && {
      ...query.data,
      // The response's own `today` is stale once it has been cached overnight.
      today,
      availableDays: teacher.availableDays,
      overrides: mergeOverrides(query.data.overrides, pendingOverrides),
    },
  };
};

export const useSetOverrides = (mutationOptions) => {
  const queryClient = useQueryClient();

  return useMutation({
    ...mutationOptions,
    mutationKey: OVERRIDES_MUTATION_KEY,
    scope: MUTATION_SCOPE,
    mutationFn: teacherApi.setOverrides,
    onSuccess: async (availability) => {
      await queryClient.cancelQueries({ queryKey: availabilityKeys.all });
      queryClient.setQueryData(availabilityKeys.all, availability);
    },
  });
};

export const useSetUsualDays = () => {
  const { mutate } = useUpdateProfile({
    mutationKey: USUAL_DAYS_MUTATION_KEY,
    scope: MUTATION_SCOPE,
  });

  return (availableDays) => mutate({ teacher: { availableDays } });
};

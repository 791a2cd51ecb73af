import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { pushKeys } from '../../../api/queryKeys';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useServices } from '../../../common/hooks/useServices';
import { useUpdateProfile } from '../../account/hooks/useUpdateProfile';
import { notificationsApi } from '../api/notificationsApi';

/** The system's permission status, read again on each return to the foreground. */
export const usePushPermission = () => {
  const { pushGateway } = useServices();

  return useQuery({
    queryKey: pushKeys.permission(),
    queryFn: () => pushGateway.getPermissionStatus(),
    networkMode: 'always',
  }).data;
};

/** Registers the device once permission is granted. As a query, it is retried until it succeeds. */
export const usePushRegistration = () => {
  const { pushGateway } = useServices();

  useQuery({
    queryKey: pushKeys.token(),
    queryFn: async () => {
      const pushToken = await pushGateway.register();
      await notificationsApi.registerPushToken(pushToken);
      return pushToken;
    },
    enabled: usePushPermission() === 'granted',
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
};

/** Shows the system's prompt. A refusal turns email on, so that alerts still arrive. */
export const useRequestPushPermission = () => {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { notifyEmail } = useCurrentUser();
  const updateProfile = useUpdateProfile();

  return useMutation({
    mutationFn: () => pushGateway.register(),
    onSuccess: (pushToken) => {
      if (pushToken === null && !notifyEmail) updateProfile.mutate({ notifyEmail: true });
      return queryClient.invalidateQueries({ queryKey: pushKeys.permission() });
    },
  });
};

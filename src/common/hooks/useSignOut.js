import { onlineManager, useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { sessionApi } from '../api/sessionApi';
import { endSession } from '../redux/sessionThunks';

/** `signOut` clears this device whether or not the server could revoke the session. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (onlineManager.isOnline()) await sessionApi.revokeSession();
    },
    onSettled: () => dispatch(endSession()),
    meta: { showsErrorInline: true },
  });

  return { signOut: () => mutate(), isSigningOut: isPending };
};

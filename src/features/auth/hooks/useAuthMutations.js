import { useMutation } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { startSession } from '../../../common/redux/sessionThunks';
import { authApi } from '../api/authApi';

export const useRequestCode = () =>
  useMutation({ mutationFn: authApi.requestCode, meta: { showsErrorInline: true } });

export const useSignIn = () => {
  const dispatch = useDispatch();

  return useMutation({
    mutationFn: authApi.verifyCode,
    onSuccess: (session) => dispatch(startSession(session)),
    meta: { showsErrorInline: true },
  });
};

export const isRateLimited = (mutation) => mutation.error?.retryAfterSeconds > 0;

import { useQuery } from '@tanstack/react-query';

import { meKeys } from '../../api/queryKeys';
import { sessionApi } from '../api/sessionApi';
import { useSessionToken } from './useSessionToken';

export const useCurrentUserQuery = (queryOptions) =>
  useQuery({
    queryKey: meKeys.all,
    queryFn: sessionApi.getCurrentUser,
    enabled: useSessionToken() !== null,
    ...queryOptions,
  });

/** Returns the cached user, which is always defined below a signed-in navigator. */
export const useCurrentUser = () => useCurrentUserQuery({ enabled: false }).data;

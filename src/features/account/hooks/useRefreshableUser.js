import { useCurrentUserQuery } from '../../../common/hooks/useCurrentUser';

/** Refetches the user on mount. `refreshUser` is a `Screen`'s `onRefresh`. */
export const useRefreshableUser = () => {
  const { data, refetch } = useCurrentUserQuery();

  return { user: data, refreshUser: () => refetch({ throwOnError: true }) };
};

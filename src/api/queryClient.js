import { matchQuery, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { MEMORY_ONLY_KEYS } from './offlineCache';
import { meKeys } from './queryKeys';

const MEMORY_ONLY_GC_TIME_MS = 5 * 60_000;

const shouldRetry = (failureCount, error) =>
  failureCount === 0 && (error.code === 'network_error' || error.statusCode >= 500);

/** `showError` receives the error of each failed mutation without `meta.showsErrorInline`. */
export const createQueryClient = ({ showError }) => {
  // A 403 can mean that the user's role or status changed since /me was fetched.
  const refetchUserIfForbidden = (error) => {
    if (error.statusCode === 403) queryClient.invalidateQueries({ queryKey: meKeys.all });
  };

  const queryClient = new QueryClient({
    defaultOptions: {
      // Garbage collection would also remove a query from the offline cache.
      queries: { gcTime: Infinity, retry: shouldRetry },
      // The default mode would queue an offline write and send it later, unattended.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (!matchQuery({ queryKey: meKeys.all }, query)) refetchUserIfForbidden(error);
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        refetchUserIfForbidden(error);
        if (!mutation.meta?.showsErrorInline) showError(error);
      },
    }),
  });

  for (const queryKey of MEMORY_ONLY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: MEMORY_ONLY_GC_TIME_MS });
  }

  return queryClient;
};

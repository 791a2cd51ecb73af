import { hashKey } from '@tanstack/react-query';

/**
 * Returns `scheduleRefetch(queryKey, cooldownMs)`. The first call for a key refetches at once.
 * Calls during that refetch and the following `cooldownMs` are merged into one more.
 */
export const createRefetchScheduler = (queryClient) => {
  const activeHashes = new Set();
  const pendingHashes = new Set();

  const scheduleRefetch = async (queryKey, cooldownMs) => {
    const hash = hashKey(queryKey);
    if (activeHashes.has(hash)) {
      pendingHashes.add(hash);
      return;
    }

    activeHashes.add(hash);
    // Invalidation does not restart a query's first fetch, whose response may predate the event.
    if (queryClient.isFetching({ queryKey }) > 0) pendingHashes.add(hash);
    await queryClient.invalidateQueries({ queryKey });
    setTimeout(() => {
      activeHashes.delete(hash);
      if (pendingHashes.delete(hash)) scheduleRefetch(queryKey, cooldownMs);
    }, cooldownMs);
  };

  return scheduleRefetch;
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';

import { fileKeys, localityKeys, pushKeys, verificationKeys } from './queryKeys';

const MAX_AGE_MS = 4 * millisecondsInWeek;

// Android can write an AsyncStorage value over 2 MB, but cannot read it back. A character takes up
// to three bytes.
const MAX_CHARACTER_COUNT = 650_000;

/** Queries under these keys are never written to the device. */
export const MEMORY_ONLY_KEYS = [
  fileKeys.all,
  localityKeys.all,
  pushKeys.all,
  verificationKeys.all,
];

// The library's default predicate drops a query whose last refetch failed, although it has data.
const shouldPersistQuery = (query) =>
  query.state.data !== undefined &&
  Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS &&
  !MEMORY_ONLY_KEYS.some((queryKey) => matchQuery({ queryKey }, query));

/** Keeps the most recently fetched queries that fit within `MAX_CHARACTER_COUNT`. */
const serialiseCache = ({ clientState, ...metadata }) => {
  const newestFirst = [...clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;

  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CHARACTER_COUNT) continue;

    queries.push(query);
    characterCount += queryLength;
  }

  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
};

/** Returns the time of the newest persisted response, or null when there is none. */
export const getLastSavedAt = (queryClient) => {
  const queries = queryClient.getQueryCache().findAll({ predicate: shouldPersistQuery });
  const timestamps = queries.map((query) => query.state.dataUpdatedAt);

  return timestamps.length > 0 ? new Date(Math.max(...timestamps)) : null;
};

/** Mirrors `queryClient` to AsyncStorage. Data saved by another `version` is discarded. */
export const createOfflineCache = (queryClient, version) => {
  let persistence = null;

  return {
    /** Restores the account's queries, and saves every later change. */
    open: async (userId) => {
      const persister = createAsyncStoragePersister({
        storage: AsyncStorage,
        key: `queryCache:${userId}`,
        serialize: serialiseCache,
      });

      queryClient.clear();
      const [unsubscribe, restoration] = persistQueryClient({
        queryClient,
        persister,
        buster: version,
        maxAge: MAX_AGE_MS,
        dehydrateOptions: {
          shouldDehydrateQuery: shouldPersistQuery,
          // The default would persist a write that is waiting behind another in its scope.
          shouldDehydrateMutation: () => false,
        },
      });
      persistence = { persister, unsubscribe };

      // On unreadable data the library deletes it and rejects. The account then starts uncached.
      await Promise.allSettled([restoration]);
    },

    /** Deletes the account's queries from memory and from the device. */
    clear: async () => {
      persistence?.unsubscribe();
      queryClient.clear();
      await persistence?.persister.removeClient();
    },
  };
};

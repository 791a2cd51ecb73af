import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInWeek } from 'date-fns/constants';

import { createOfflineCache } from './offlineCache';
import { createQueryClient } from './queryClient';
import { fileKeys, jobKeys, localityKeys, meKeys, verificationKeys } from './queryKeys';

const openCache = async ({ userId = 'first-user', version = '1.0.0' } = {}) => {
  const queryClient = createQueryClient({ showError: jest.fn() });
  const offlineCache = createOfflineCache(queryClient, version);
  await offlineCache.open(userId);

  return { queryClient, offlineCache };
};

const flushWrites = () => jest.advanceTimersByTimeAsync(3000);

const saveQuery = async (queryKey) => {
  const cache = await openCache();
  cache.queryClient.setQueryData(queryKey, 'saved');
  await flushWrites();

  return cache;
};

const restoreQuery = async (queryKey, options) => {
  const { queryClient } = await openCache(options);

  return queryClient.getQueryData(queryKey);
};

describe('createOfflineCache', () => {
  it('restores data after three weeks', async () => {
    await saveQuery(jobKeys.list());

    jest.setSystemTime(Date.now() + 3 * millisecondsInWeek);

    expect(await restoreQuery(jobKeys.list())).toBe('saved');
  });

  it('drops a query that has not been fetched for five weeks', async () => {
    const { queryClient } = await saveQuery(jobKeys.list());

    jest.setSystemTime(Date.now() + 5 * millisecondsInWeek);
    queryClient.setQueryData(meKeys.all, 'recent');
    await flushWrites();

    expect(await restoreQuery(jobKeys.list())).toBeUndefined();
  });

  it('saves only the newest queries when they exceed the size limit together', async () => {
    const { queryClient } = await openCache();
    for (const jobId of ['oldest', 'older', 'newest']) {
      queryClient.setQueryData(jobKeys.detail(jobId), 'x'.repeat(300_000));
      await flushWrites();
    }

    const { queryClient: restoredClient } = await openCache();

    const restoredKeys = restoredClient.getQueriesData({}).map(([queryKey]) => queryKey);
    expect(restoredKeys).toEqual([jobKeys.detail('newest'), jobKeys.detail('older')]);
  });

  it('still saves other queries when one exceeds the size limit alone', async () => {
    const { queryClient } = await saveQuery(meKeys.all);

    queryClient.setQueryData(jobKeys.list(), 'x'.repeat(700_000));
    await flushWrites();

    expect(await restoreQuery(meKeys.all)).toBe('saved');
  });

  it('keeps data whose last refetch failed', async () => {
    const { queryClient } = await saveQuery(jobKeys.list());

    await queryClient.prefetchQuery({
      queryKey: jobKeys.list(),
      queryFn: jest.fn().mockRejectedValue({ code: 'timeout' }),
    });
    await flushWrites();

    expect(await restoreQuery(jobKeys.list())).toBe('saved');
  });

  it.each([
    ['another account', { userId: 'second-user' }],
    ['another app version', { version: '1.1.0' }],
  ])('restores nothing for %s', async (_description, options) => {
    await saveQuery(jobKeys.list());

    expect(await restoreQuery(jobKeys.list(), options)).toBeUndefined();
  });

  it.each([
    [verificationKeys.detail('user-id')],
    [localityKeys.search('Ponsonby')],
    [fileKeys.detail('file-id')],
  ])('does not persist %j', async (queryKey) => {
    await saveQuery(queryKey);

    expect(await restoreQuery(queryKey)).toBeUndefined();
  });

  it('cancels a throttled write when it is cleared', async () => {
    const { queryClient, offlineCache } = await saveQuery(jobKeys.list());
    queryClient.setQueryData(meKeys.all, 'unsaved');

    await offlineCache.clear();
    await flushWrites();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('starts empty when the stored data is unreadable', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    await AsyncStorage.setItem('queryCache:first-user', '{"truncated');

    expect(await restoreQuery(jobKeys.list())).toBeUndefined();
  });
});

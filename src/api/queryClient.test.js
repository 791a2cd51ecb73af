import { MutationObserver, onlineManager, QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';
import { jobKeys, meKeys } from './queryKeys';

const FORBIDDEN_ERROR = { statusCode: 403, code: 'forbidden' };
const NETWORK_ERROR = { statusCode: null, code: 'network_error' };

describe('createQueryClient', () => {
  let showError;
  let queryClient;

  const runFailingMutation = (error, options) =>
    new MutationObserver(queryClient, { mutationFn: () => Promise.reject(error), ...options })
      .mutate()
      .catch((rejection) => rejection);

  const runFailingQuery = async (queryKey, error) => {
    const queryFn = jest.fn().mockRejectedValue(error);
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
    await jest.advanceTimersByTimeAsync(60_000);

    return { attemptCount: queryFn.mock.calls.length };
  };

  beforeEach(() => {
    showError = jest.fn();
    queryClient = createQueryClient({ showError });
    queryClient.setQueryData(meKeys.all, { status: 'verified' });
  });

  it('shows the error of a failed mutation', async () => {
    await runFailingMutation(NETWORK_ERROR);

    expect(showError).toHaveBeenCalledWith(NETWORK_ERROR);
  });

  it('leaves the error to a mutation with showsErrorInline', async () => {
    await runFailingMutation(NETWORK_ERROR, { meta: { showsErrorInline: true } });

    expect(showError).not.toHaveBeenCalled();
  });

  it('fails an offline mutation instead of queueing it', async () => {
    onlineManager.setOnline(false);

    const rejection = await runFailingMutation(NETWORK_ERROR);

    expect(rejection).toBe(NETWORK_ERROR);
  });

  it('invalidates the user after a forbidden mutation', async () => {
    await runFailingMutation(FORBIDDEN_ERROR);

    expect(queryClient.getQueryState(meKeys.all).isInvalidated).toBe(true);
  });

  it('invalidates the user after a forbidden query', async () => {
    await runFailingQuery(jobKeys.list(), FORBIDDEN_ERROR);

    expect(queryClient.getQueryState(meKeys.all).isInvalidated).toBe(true);
  });

  it('does not refetch the user when that query is itself forbidden', async () => {
    const { attemptCount } = await runFailingQuery(meKeys.all, FORBIDDEN_ERROR);

    expect(attemptCount).toBe(1);
  });

  it.each([
    [2, NETWORK_ERROR],
    [2, { statusCode: 503, code: 'service_unavailable' }],
    [1, { statusCode: null, code: 'timeout' }],
    [1, { statusCode: 404, code: 'not_found' }],
  ])('makes %i attempts at a query that fails with %j', async (expectedCount, error) => {
    const { attemptCount } = await runFailingQuery(jobKeys.list(), error);

    expect(attemptCount).toBe(expectedCount);
  });
});

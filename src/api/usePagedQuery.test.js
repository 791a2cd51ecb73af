import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createPage } from '../../test/apiMock';
import { usePagedQuery } from './usePagedQuery';

const renderPagedQuery = async (fetchPage) => {
  const queryClient = new QueryClient();
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['items'], fetchPage }), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await waitFor(() => expect(result.current.data).toBeDefined());

  return result;
};

describe('usePagedQuery', () => {
  it('appends the page at nextCursor', async () => {
    const query = await renderPagedQuery(({ cursor }) =>
      cursor === 'second' ? createPage([{ id: 2 }]) : createPage([{ id: 1 }], 'second'),
    );

    await act(() => query.current.fetchNextPage());

    await waitFor(() => expect(query.current.data).toEqual([{ id: 1 }, { id: 2 }]));
  });

  it('has no next page when nextCursor is null', async () => {
    const query = await renderPagedQuery(() => createPage([{ id: 1 }]));

    expect(query.current.hasNextPage).toBe(false);
  });

  it('keeps the identity of an item that a refetch did not change', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce(createPage([{ id: 1 }, { id: 2, state: 'open' }]))
      .mockResolvedValueOnce(createPage([{ id: 1 }, { id: 2, state: 'filled' }]));
    const query = await renderPagedQuery(fetchPage);
    const [unchangedItem] = query.current.data;

    await act(() => query.current.refetch());
    await waitFor(() => expect(query.current.data[1].state).toBe('filled'));

    expect(query.current.data[0]).toBe(unchangedItem);
  });
});

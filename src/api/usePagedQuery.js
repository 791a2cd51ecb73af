import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * An infinite query over a `{items, nextCursor}` route. `data` is the array of all loaded items,
 * and an item keeps its identity across refetches until its content changes.
 *
 * `fetchPage` receives `{ cursor }`, with `cursor` undefined for the first page.
 */
export const usePagedQuery = ({ fetchPage, ...queryOptions }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectItems,
    ...queryOptions,
  });

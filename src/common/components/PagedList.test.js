import { onlineManager, QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl, View } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import PagedList from './PagedList';
import Text from './Text';

const MERE = { id: '1', name: 'Mere', day: 'Today' };
const SIONE = { id: '2', name: 'Sione', day: 'Today' };
const ANNA = { id: '3', name: 'Anna', day: 'Tomorrow' };
const REQUEST_ERROR = new Error('Request failed');

const selectItems = (data) => data.pages.flatMap((page) => page.items);
const renderName = ({ item }) => <Text>{item.name}</Text>;

/** Each request takes the next of `responses`: a page, or an Error to reject with. */
const renderList = (responses, listProps) => {
  const queryClient = new QueryClient();
  const queryOptions = {
    queryKey: ['people'],
    queryFn: async () => {
      const response = responses.shift();
      if (response instanceof Error) throw response;
      return response;
    },
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    retry: false,
  };
  const People = () => (
    <PagedList
      query={useInfiniteQuery(queryOptions, queryClient)}
      renderItem={renderName}
      {...listProps}
    />
  );

  renderComponent(<People />);
};

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);
const pullToRefresh = () => act(async () => void fireEvent(getRefreshControl(), 'refresh'));

describe('PagedList', () => {
  it('shows a skeleton until the first page arrives', async () => {
    renderList([new Promise(() => {})]);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows emptyState when there are no items', async () => {
    renderList([{ items: [] }], { emptyState: <Text>Nobody yet</Text> });

    expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
  });

  it('shows the offline state when nothing is cached', async () => {
    onlineManager.setOnline(false);

    renderList([]);

    expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });

  it('loads a failed first page on Retry', async () => {
    renderList([REQUEST_ERROR, { items: [MERE] }]);

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Mere')).toBeOnTheScreen();
  });

  it('loads the next page when the end is visible', async () => {
    renderList([{ items: [MERE], nextCursor: 'page-2' }, { items: [SIONE] }]);

    expect(await screen.findByText('Sione')).toBeOnTheScreen();
  });

  it('loads a failed next page on Retry', async () => {
    renderList([{ items: [MERE], nextCursor: 'page-2' }, REQUEST_ERROR, { items: [SIONE] }]);

    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Sione')).toBeOnTheScreen();
  });

  it('inserts one label before each section', async () => {
    renderList([{ items: [MERE, SIONE, ANNA] }], { getSectionTitle: (item) => item.day });

    await screen.findByText('Anna');

    expect(screen.root).toHaveTextContent(['Today', 'Mere', 'Sione', 'Tomorrow', 'Anna'].join(''));
  });

  it('re-renders only the item that a refresh changed', async () => {
    const renderItem = jest.fn(renderName);
    const changedItem = { ...SIONE, name: 'Sione Fonua' };
    renderList(
      [{ items: [MERE, SIONE, ANNA] }, { items: [{ ...MERE }, changedItem, { ...ANNA }] }],
      { renderItem },
    );
    await screen.findByText('Anna');
    renderItem.mockClear();

    await pullToRefresh();
    await screen.findByText('Sione Fonua');

    expect(renderItem.mock.calls).toEqual([[{ item: changedItem }]]);
  });

  it('reports a failed refresh in a toast', async () => {
    renderList([{ items: [MERE] }, REQUEST_ERROR]);
    await screen.findByText('Mere');

    await pullToRefresh();

    expect(await screen.findByRole('status')).toHaveTextContent(/Something went wrong/);
  });

  it('shows no refresh spinner while offline', async () => {
    renderList([{ items: [MERE] }]);
    await screen.findByText('Mere');
    act(() => onlineManager.setOnline(false));

    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(false);
  });

  it('ignores a layout event that arrives after its row is removed', async () => {
    renderList([{ items: [MERE, SIONE] }, { items: [MERE] }]);
    await screen.findByText('Sione');
    const cell = screen.UNSAFE_getByProps({ index: 1 }).findByType(View);
    const { onLayout } = cell.props;
    await pullToRefresh();
    await waitFor(() => expect(screen.queryByText('Sione')).toBeNull());

    const reportLayout = () => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } });

    expect(reportLayout).not.toThrow();
  });
});

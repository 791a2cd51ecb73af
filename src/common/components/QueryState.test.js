import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import QueryState from './QueryState';
import Text from './Text';

const renderQueryState = (query, options) =>
  renderComponent(<QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>, options);

describe('QueryState', () => {
  it('shows a skeleton before the first response', () => {
    renderQueryState({ isPending: true });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each(['isError', 'isPaused'])('keeps showing cached data while %s', (flagName) => {
    renderQueryState({ data: 'Mere Paki', [flagName]: true });

    expect(screen.getByText('Mere Paki')).toBeOnTheScreen();
  });

  it('refetches on Retry after an error', async () => {
    const refetch = jest.fn();
    renderQueryState({ isError: true, error: new Error('Request failed'), refetch });

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('shows the offline state when paused with nothing cached', () => {
    renderQueryState({ isPaused: true });

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });

  it('checks the connection on Retry while offline', async () => {
    const connectivity = { refreshStatus: jest.fn() };
    renderQueryState({ isPaused: true }, { services: { connectivity } });

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(connectivity.refreshStatus).toHaveBeenCalledTimes(1);
  });
});

import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTeacher } from '../../../test/factories/users';
import { renderWithProviders } from '../../../test/renderWithProviders';
import OfflineLayout from './OfflineLayout';
import Text from './Text';

const TopInset = () => <Text>Top inset {useSafeAreaInsets().top}</Text>;

const renderOffline = async (options) => {
  const app = await renderWithProviders(null, options);
  await app.setIsOnline(false);

  return app;
};

describe('OfflineLayout', () => {
  it('shows the banner while signed out', async () => {
    await renderOffline();

    expect(screen.getByRole('alert')).toHaveTextContent('Offline · can’t connect');
  });

  it('shows the New Zealand time at which the data was saved', async () => {
    await renderOffline({ user: createTeacher() });

    expect(screen.getByRole('alert')).toHaveTextContent('Offline · saved at 6:15 am');
  });

  it('adds the date for data saved on an earlier day', async () => {
    const { setIsOnline } = await renderWithProviders(null, { user: createTeacher() });
    jest.setSystemTime(new Date('2027-02-05T00:05:00+13:00'));

    await setIsOnline(false);

    expect(screen.getByRole('alert')).toHaveTextContent('Offline · saved Thu 4 Feb at 6:15 am');
  });

  it('announces the banner', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await renderOffline();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Offline · can’t connect',
    );
  });

  it('checks connectivity on Retry', async () => {
    const { services } = await renderOffline();

    await userEvent.press(screen.getByRole('button', { name: 'Retry connection' }));

    expect(services.connectivity.refreshStatus).toHaveBeenCalled();
  });

  it('removes the banner on reconnection', async () => {
    const { setIsOnline } = await renderOffline();

    await setIsOnline(true);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    [47, true],
    [0, false],
  ])('gives children a top inset of %i when isOnline is %s', async (expectedInset, isOnline) => {
    const { setIsOnline } = await renderWithProviders(
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <OfflineLayout>
          <TopInset />
        </OfflineLayout>
      </SafeAreaInsetsContext>,
    );

    await setIsOnline(isOnline);

    expect(screen.getByText(`Top inset ${expectedInset}`)).toBeOnTheScreen();
  });
});

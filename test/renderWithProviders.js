import { act, render, waitFor } from '@testing-library/react-native';

import AppProviders from '../src/AppProviders';
import { accountStorage } from '../src/common/redux/accountStorage';
import { apiMock } from './apiMock';
import { createFakeServices } from './createFakeServices';

export const SESSION_TOKEN = 'session-token';

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Starts the app's providers around `element`. With `user`, the device holds that user's session. */
export const renderWithProviders = async (
  element,
  { user, services = createFakeServices() } = {},
) => {
  if (user) {
    await services.tokenStore.setToken(SESSION_TOKEN);
    await accountStorage.writeUserId(user.id);
    apiMock.onGet('/me').reply(200, user);
  }

  services.hideSplashScreen.mockClear();
  render(<AppProviders services={services}>{element}</AppProviders>);
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
  await advanceTime(0);

  const setIsOnline = async (isOnline) => {
    act(() => services.connectivity.setIsOnline(isOnline));
    await advanceTime(0);
  };

  return { services, setIsOnline };
};

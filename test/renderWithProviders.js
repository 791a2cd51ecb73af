import { act, render, waitFor } from '@testing-library/react-native';

import AppProviders from '../src/AppProviders';
import { accountStorage } from '../src/common/redux/accountStorage';
import { apiMock } from './apiMock';
import { createFakeServices } from './createFakeServices';

export const SESSION_TOKEN = 'session-token';

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Leaves the device as an earlier sign-in by `user` would. */
export const storeSession = async (services, user) => {
  await services.tokenStore.setToken(SESSION_TOKEN);
  await accountStorage.writeUserId(user.id);
  apiMock.onGet('/me').reply(200, user);
};

/** Renders `element` inside the app's providers, signed out unless `user` is given. */
export const renderWithProviders = async (
  element,
  { user, services = createFakeServices() } = {},
) => {
  if (user) await storeSession(services, user);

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

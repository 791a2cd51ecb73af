import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import AppNavigator from '../src/navigation/AppNavigator';
import { apiMock } from './apiMock';
import { advanceTime, renderWithProviders } from './renderWithProviders';

// Longer than the throttle interval of the offline cache's writes.
const CACHE_FLUSH_MS = 3000;

/** Renders the whole app, signed out unless `user` is given. */
export const renderApp = (options) => renderWithProviders(<AppNavigator />, options);

/** Stops the app. A following `renderApp({ services })` is a cold start on the same device. */
export const closeApp = async () => {
  await advanceTime(CACHE_FLUSH_MS);
  screen.unmount();
};

/** Signs in from the Welcome screen. */
export const signIn = async (user) => {
  apiMock.onPost('/auth/request').reply(204);
  apiMock.onPost('/auth/verify').reply(200, { token: `token-${user.id}`, user });
  apiMock.onGet('/me').reply(200, user);

  await userEvent.paste(await screen.findByLabelText('Email'), user.email);
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '012345');
  await waitFor(() => expect(screen.queryByLabelText('Six-digit code')).not.toBeOnTheScreen());
};

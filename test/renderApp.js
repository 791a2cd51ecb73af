import { screen } from '@testing-library/react-native';

import AppNavigator from '../src/navigation/AppNavigator';
import { advanceTime, renderWithProviders } from './renderWithProviders';

// Longer than the throttle interval of the offline cache's writes.
const CACHE_FLUSH_MS = 2000;

/** Renders the whole app, signed out unless `user` is given. */
export const renderApp = (options) => renderWithProviders(<AppNavigator />, options);

/** Stops the app. A following `renderApp({ services })` is a cold start on the same device. */
export const closeApp = async () => {
  await advanceTime(CACHE_FLUSH_MS);
  screen.unmount();
};

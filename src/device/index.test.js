import { preventAutoHideAsync } from 'expo-splash-screen';

import { createFakeServices } from '../../test/createFakeServices';
import { createDeviceServices } from './index';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-splash-screen');

/** Paths such as `haptics.playSuccess`, for each service that is a group of methods. */
const listMethodPaths = (services) =>
  Object.entries(services)
    .filter(([name, service]) => typeof service === 'object' && /^[a-z]/.test(name))
    .flatMap(([name, service]) => Object.keys(service).map((method) => `${name}.${method}`))
    .sort();

describe('createDeviceServices', () => {
  beforeEach(() => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  });

  it('takes the API URL from EXPO_PUBLIC_API_URL', () => {
    expect(createDeviceServices().apiUrl).toBe('https://api.example.com');
  });

  it('keeps the splash screen visible', () => {
    createDeviceServices();

    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  it('has the same methods as the services that screen tests use', () => {
    const testOnlyPaths = ['connectivity.setIsOnline', 'pushGateway.emitPress'];

    const devicePaths = listMethodPaths(createDeviceServices());

    expect([...devicePaths, ...testOnlyPaths].sort()).toEqual(
      listMethodPaths(createFakeServices()),
    );
  });
});

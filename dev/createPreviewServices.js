import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createConnectivity } from '../src/device/connectivity';
import { FakeCalendar } from './fakes/FakeCalendar';
import { FakeCrashReporter } from './fakes/FakeCrashReporter';
import FakeDateTimePicker from './fakes/FakeDateTimePicker';
import { FakeExternalApps } from './fakes/FakeExternalApps';
import { FakeFileCache } from './fakes/FakeFileCache';
import { FakeFilePicker } from './fakes/FakeFilePicker';
import { FakeFontScale } from './fakes/FakeFontScale';
import { FakeHaptics } from './fakes/FakeHaptics';
import FakeImageViewer from './fakes/FakeImageViewer';
import { FakeLocation } from './fakes/FakeLocation';
import { FakePushGateway } from './fakes/FakePushGateway';
import { FakeTokenStore } from './fakes/FakeTokenStore';

const createBrowserConnectivity = (apiUrl) => {
  const connectivity = createConnectivity(apiUrl);
  // In Chromium, NetInfo listens to `navigator.connection` only, which misses these events.
  window.addEventListener('online', connectivity.refreshStatus);
  window.addEventListener('offline', connectivity.refreshStatus);
  return connectivity;
};

/** End-to-end tests read and configure the fakes through `window.fantailFakes`. */
export const createPreviewServices = (apiUrl) => {
  // Off by default in a browser, where the controls of an inactive tab would stay focusable.
  enableScreens();

  const fakes = {
    calendar: new FakeCalendar(),
    crashReporter: new FakeCrashReporter(),
    externalApps: new FakeExternalApps(),
    fileCache: new FakeFileCache(),
    filePicker: new FakeFilePicker(),
    haptics: new FakeHaptics(),
    location: new FakeLocation(),
    pushGateway: new FakePushGateway(),
    tokenStore: new FakeTokenStore(),
  };
  window.fantailFakes = { ...fakes, fontScale: new FakeFontScale() };

  return {
    ...fakes,
    apiUrl,
    appVersion: Constants.expoConfig.version,
    createUuid: randomUUID,
    hideSplashScreen: hide,
    connectivity: createBrowserConnectivity(apiUrl),
    DateTimePicker: FakeDateTimePicker,
    ImageViewer: FakeImageViewer,
    SheetTextInput: TextInput,
  };
};

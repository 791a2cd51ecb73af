import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import DateTimePicker from './DateTimePicker';
import { externalApps } from './externalApps';
import { fileCache } from './fileCache';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { location } from './location';
import { createPushGateway } from './pushGateway';
import { tokenStore } from './tokenStore';

/**
 * Every service except `ImageViewer`, whose library resolves only for iOS and Android.
 * Call it once, before the root component is registered.
 */
export const createAdapters = (apiUrl) => {
  const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  SplashScreen.preventAutoHideAsync();

  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    createUuid: randomUUID,
    hideSplashScreen: SplashScreen.hide,
    calendar,
    connectivity: createConnectivity(apiUrl),
    crashReporter,
    externalApps,
    fileCache,
    filePicker,
    haptics,
    location,
    pushGateway: createPushGateway(),
    tokenStore,
    DateTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
};

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { configureApiClient } from './api/client';
import { createOfflineCache } from './api/offlineCache';
import { createQueryClient } from './api/queryClient';
import AppRoot from './AppRoot';
import { useDeviceStateSync } from './common/hooks/useDeviceStateSync';
import { ServicesContext } from './common/hooks/useServices';
import { selectToken } from './common/redux/sessionSlice';
import { endSession, restoreSession } from './common/redux/sessionThunks';
import { getErrorMessage } from './common/utils/errors';
import { showToast } from './common/utils/toast';
import { createStore } from './redux/store';

const showError = (error) => showToast({ tone: 'danger', message: getErrorMessage(error) });

const createStateContainers = (services) => {
  const queryClient = createQueryClient({ showError });
  const offlineCache = createOfflineCache(queryClient, services.appVersion);

  return { queryClient, store: createStore({ services, queryClient, offlineCache }) };
};

const AppProviders = ({ services, children }) => {
  const [{ queryClient, store }] = useState(() => createStateContainers(services));
  useDeviceStateSync(services.connectivity);

  useEffect(() => {
    configureApiClient({
      baseUrl: services.apiUrl,
      getToken: () => selectToken(store.getState()),
      onUnauthenticated: (error) => {
        store.dispatch(endSession());
        showError(error);
      },
      onUnreachable: () => services.connectivity.refreshStatus(),
    });
    store.dispatch(restoreSession());
  }, [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <QueryClientProvider client={queryClient}>
                <AppRoot>{children}</AppRoot>
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppProviders;

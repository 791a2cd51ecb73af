import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import OfflineLayout from './common/components/OfflineLayout';
import ToastHost from './common/components/ToastHost';
import { useCurrentUserQuery } from './common/hooks/useCurrentUser';
import { useServices } from './common/hooks/useServices';
import { selectIsRestoring, selectUserId } from './common/redux/sessionSlice';
import { fontAssets, ThemeProvider } from './theme';

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
const AppRoot = ({ children }) => {
  const { crashReporter, hideSplashScreen } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isRestoring = useSelector(selectIsRestoring);
  const userId = useSelector(selectUserId);
  const { data: user } = useCurrentUserQuery();
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [hideSplashScreen, isReady]);

  if (!isReady) return null;

  return (
    <ThemeProvider role={user?.role}>
      <StatusBar style="auto" />
      <OfflineLayout>{children}</OfflineLayout>
      <ToastHost />
    </ThemeProvider>
  );
};

export default AppRoot;

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Makes queries pause while offline, and refetch on reconnection and in the foreground. */
export const useDeviceStateSync = (connectivity) => {
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      focusManager.setFocused(isActive);
      if (isActive) connectivity.refreshStatus();
    });
    return () => subscription.remove();
  }, [connectivity]);
};

import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current Date, updated at the start of each minute and on return to the foreground. */
export const useCurrentTime = () => {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (currentTime.getTime() % millisecondsInMinute);
    const timeoutId = setTimeout(() => setCurrentTime(new Date()), delayMs);

    return () => clearTimeout(timeoutId);
  }, [currentTime]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setCurrentTime(new Date());
    });

    return () => subscription.remove();
  }, []);

  return currentTime;
};

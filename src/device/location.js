import * as Location from 'expo-location';

import { getDenialStatus } from './permissions';

// `getCurrentPositionAsync` has no timeout option, and can stay pending indoors.
const POSITION_TIMEOUT_MS = 15_000;

/** Resolves null when location services are off or no fix arrives before the timeout. */
const getPosition = () =>
  new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });

export const location = {
  getCurrentPoint: async () => {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: getDenialStatus(permission) };

    const position = await getPosition();
    if (!position) return { status: 'unavailable' };

    const { latitude, longitude } = position.coords;
    return { status: 'located', point: { lat: latitude, lng: longitude } };
  },
};

import NetInfo from '@react-native-community/netinfo';

const ONLINE_PROBE_INTERVAL_MS = 30_000;
const OFFLINE_PROBE_INTERVAL_MS = 3_000;

/** Online means that `GET /health` succeeds, so an unreachable server counts as offline. */
export const createConnectivity = (apiUrl) => {
  const listeners = new Set();
  let isOnline = true;

  const setOnline = (nextIsOnline) => {
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    listeners.forEach((listener) => listener(isOnline));
  };

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityTest: async (response) => {
      setOnline(response.ok);
      return response.ok;
    },
  });

  // On Android, NetInfo emits the system's `isInternetReachable` before each probe even with
  // `useNativeReachability` off, so only the probe above may report online.
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) setOnline(false);
  });

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    refreshStatus: async () => {
      await NetInfo.refresh();
    },
  };
};

import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from './connectivity';

// Replaces only the native module, so that NetInfo's own reachability logic runs.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI_STATE = { type: 'wifi', isConnected: true, isInternetReachable: true };
const DISCONNECTED_STATE = { type: 'none', isConnected: false, isInternetReachable: false };

const setServerUp = () => fetch.mockResolvedValue({ ok: true });
const setServerDown = () => fetch.mockRejectedValue(new TypeError('Network request failed'));

const emitNetworkState = async (state) => {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
};

const startConnectivity = async () => {
  const connectivity = createConnectivity('https://api.example.com');
  await jest.advanceTimersByTimeAsync(0);
  const onlineValues = [];
  const unsubscribe = connectivity.subscribe((isOnline) => onlineValues.push(isOnline));
  return { connectivity, onlineValues, unsubscribe };
};

describe('connectivity', () => {
  beforeEach(() => {
    global.fetch = jest.fn();
    setServerUp();
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI_STATE);
  });

  it('probes only the server’s health route', async () => {
    await startConnectivity();

    const probedUrls = new Set(fetch.mock.calls.map(([url]) => url));
    expect([...probedUrls]).toEqual(['https://api.example.com/health']);
  });

  it('goes offline when the network disconnects', async () => {
    const { onlineValues } = await startConnectivity();

    await emitNetworkState(DISCONNECTED_STATE);

    expect(onlineValues).toEqual([true, false]);
  });

  it('is offline when the health route responds with an error', async () => {
    fetch.mockResolvedValue({ ok: false });

    const { onlineValues } = await startConnectivity();

    expect(onlineValues).toEqual([false]);
  });

  it('detects an unreachable server on refreshStatus', async () => {
    const { connectivity, onlineValues } = await startConnectivity();
    setServerDown();

    await connectivity.refreshStatus();
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineValues).toEqual([true, false]);
  });

  it('goes online within 3 seconds of the server recovering', async () => {
    setServerDown();
    const { onlineValues } = await startConnectivity();

    setServerUp();
    await jest.advanceTimersByTimeAsync(3_000);

    expect(onlineValues).toEqual([false, true]);
  });

  it('stays offline when the system reports internet access but the server is down', async () => {
    setServerDown();
    const { onlineValues } = await startConnectivity();

    await emitNetworkState(WIFI_STATE);

    expect(onlineValues).toEqual([false]);
  });

  it('is online when the system reports no internet access but the server responds', async () => {
    const { onlineValues } = await startConnectivity();

    await emitNetworkState({ ...WIFI_STATE, isInternetReachable: false });

    expect(onlineValues.at(-1)).toBe(true);
  });

  it('stops calling a listener that unsubscribed', async () => {
    const { onlineValues, unsubscribe } = await startConnectivity();

    unsubscribe();
    await emitNetworkState(DISCONNECTED_STATE);

    expect(onlineValues).toEqual([true]);
  });
});

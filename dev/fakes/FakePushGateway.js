import { randomUUID } from 'expo-crypto';

import { showBanner } from './showBanner';

const PERMISSION_KEY = 'fantail.pushPermission';
const TOKEN_KEY = 'fantail.installationToken';

export class FakePushGateway {
  /** @type {{ title: string, body: string, data: object }[]} */
  notifications = [];

  /** Makes `displayNotification` resolve false, so that the server falls back to email. */
  shouldFail = false;

  pressListeners = new Set();

  /** Persists across reloads, as a system permission does across restarts. */
  setPermissionStatus = (status) => localStorage.setItem(PERMISSION_KEY, status);

  getPermissionStatus = async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';

  register = async () => {
    if ((await this.getPermissionStatus()) === 'denied') return null;

    this.setPermissionStatus('granted');
    const token = localStorage.getItem(TOKEN_KEY) ?? randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  };

  unregister = async () => localStorage.removeItem(TOKEN_KEY);

  displayNotification = async ({ title, body, data }) => {
    if (this.shouldFail || (await this.getPermissionStatus()) !== 'granted') return false;

    this.notifications.push({ title, body, data });
    showBanner({ title, body, onPress: () => this.emitPress(data) });
    return true;
  };

  getInitialPress = async () => null;

  subscribeToPresses = (listener) => {
    this.pressListeners.add(listener);
    return () => {
      this.pressListeners.delete(listener);
    };
  };

  emitPress = (data) => this.pressListeners.forEach((listener) => listener(data));
}

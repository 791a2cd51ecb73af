import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createChannels } from './notificationChannels';
import { createNotification } from './notificationContent';
import { trackNotificationPresses } from './notificationPresses';

const INSTALLATION_TOKEN_KEY = 'push.installationToken';
const PERMISSION_REQUESTED_KEY = 'push.permissionRequested';

const getPermissionStatus = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';

  // Android reports DENIED before its first prompt too.
  return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
};

const register = async () => {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  if ((await getPermissionStatus()) !== 'granted') return null;

  const token = (await AsyncStorage.getItem(INSTALLATION_TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(INSTALLATION_TOKEN_KEY, token);
  return token;
};

const unregister = async () => {
  await AsyncStorage.removeItem(INSTALLATION_TOKEN_KEY);
  await notifee.cancelAllNotifications();
};

/** notifee resolves even when the system suppresses a notification, so both causes are checked. */
const displayNotification = async (message) => {
  if ((await getPermissionStatus()) !== 'granted') return false;

  const notification = createNotification(message);
  await createChannels();
  if (await notifee.isChannelBlocked(notification.android.channelId)) return false;

  await notifee.displayNotification(notification);
  return true;
};

export const createPushGateway = () => ({
  register,
  unregister,
  getPermissionStatus,
  displayNotification,
  ...trackNotificationPresses(),
});

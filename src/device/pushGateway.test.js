import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';

import { createPushGateway } from './pushGateway';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-crypto', () => require('node:crypto'));

const pushGateway = createPushGateway();

const setAuthorizationStatus = (authorizationStatus) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

const displayNotification = ({ kind = 'invited', body = 'Today, 7:30 am' } = {}) =>
  pushGateway.displayNotification({ title: 'Kōwhai Kids', body, data: { kind, jobId: null } });

const getDisplayedNotification = () => notifee.displayNotification.mock.lastCall[0];

const getDisplayedChannel = () => {
  const [channels] = notifee.createChannels.mock.lastCall;
  return channels.find(({ id }) => id === getDisplayedNotification().android.channelId);
};

beforeEach(() => {
  jest.clearAllMocks();
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  notifee.isChannelBlocked.mockResolvedValue(false);
});

describe('pushGateway registration', () => {
  it('requests the permission', async () => {
    await pushGateway.register();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('returns the same installation token each time', async () => {
    const firstToken = await pushGateway.register();

    const secondToken = await pushGateway.register();

    expect(firstToken).toEqual(expect.any(String));
    expect(secondToken).toBe(firstToken);
  });

  it('returns a new token after unregistering', async () => {
    const firstToken = await pushGateway.register();

    await pushGateway.unregister();

    expect(await pushGateway.register()).not.toBe(firstToken);
  });

  it('returns null when the permission is refused', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await pushGateway.register()).toBeNull();
  });

  it('removes displayed notifications on unregistering', async () => {
    await pushGateway.unregister();

    expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('pushGateway.getPermissionStatus', () => {
  it.each([
    ['granted', 'AUTHORIZED'],
    ['granted', 'PROVISIONAL'],
    ['undetermined', 'NOT_DETERMINED'],
    ['undetermined', 'DENIED'],
  ])('is %s for %s before the first prompt', async (expectedStatus, statusName) => {
    setAuthorizationStatus(AuthorizationStatus[statusName]);

    expect(await pushGateway.getPermissionStatus()).toBe(expectedStatus);
  });

  it('is denied after a refused prompt', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await pushGateway.register();

    expect(await pushGateway.getPermissionStatus()).toBe('denied');
  });
});

describe('pushGateway.displayNotification', () => {
  it('resolves true once the notification is displayed', async () => {
    expect(await displayNotification()).toBe(true);
  });

  it('resolves false without the permission', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await displayNotification()).toBe(false);
  });

  it('resolves false when the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await displayNotification()).toBe(false);
  });

  it.each(['Today, 7:30 am', ''])('passes notifee’s validation with the body %p', async (body) => {
    await displayNotification({ body });

    expect(() => validateNotification(getDisplayedNotification())).not.toThrow();
  });

  it('keeps markup in the body as text', async () => {
    await displayNotification({ body: '<b>Tui & Kea' });

    expect(getDisplayedNotification().body).toBe(
      Platform.select({ ios: '<b>Tui & Kea', android: '&lt;b>Tui &amp; Kea' }),
    );
  });

  it.each(['invited', 'applied', 'accepted', 'confirmed', 'cancelled', 'withdrawn', 'reminder'])(
    'uses a high-importance channel for %s',
    async (kind) => {
      await displayNotification({ kind });

      expect(getDisplayedChannel().importance).toBe(AndroidImportance.HIGH);
    },
  );

  it.each([
    ['New jobs near you', 'new_job'],
    ['Other updates', 'answered'],
  ])('uses the channel “%s” for %s', async (expectedName, kind) => {
    await displayNotification({ kind });

    expect(getDisplayedChannel().name).toBe(expectedName);
  });
});

import notifee, { AndroidImportance } from '@notifee/react-native';

import i18n from '../i18n';

const BOOKING_KINDS = [
  'invited',
  'applied',
  'accepted',
  'confirmed',
  'cancelled',
  'withdrawn',
  'reminder',
];

/** Idempotent, and a no-op on iOS. */
export const createChannels = () =>
  notifee.createChannels([
    {
      id: 'bookings',
      name: i18n.t('device.channels.bookings'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    { id: 'newJobs', name: i18n.t('device.channels.newJobs'), sound: 'default' },
    { id: 'updates', name: i18n.t('device.channels.updates'), sound: 'default' },
  ]);

export const getChannelId = (kind) => {
  if (BOOKING_KINDS.includes(kind)) return 'bookings';
  return kind === 'new_job' ? 'newJobs' : 'updates';
};

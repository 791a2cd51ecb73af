import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { getDenialStatus } from './permissions';

// Applies to iOS 17 and later. Android has no write-only access.
const IS_WRITE_ONLY = true;

const getDefaultCalendar = async () => {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();

  const calendars = await Calendar.getCalendars();
  const writableCalendars = calendars.filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  if (writableCalendars.length === 0) throw new Error('The device has no writable calendar');
  return writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
};

export const calendar = {
  addEvents: async (events) => {
    const permission = await Calendar.requestCalendarPermissions(IS_WRITE_ONLY);
    if (!permission.granted) return getDenialStatus(permission);

    const defaultCalendar = await getDefaultCalendar();
    for (const { startsAt, endsAt, ...details } of events) {
      await defaultCalendar.createEvent({
        ...details,
        startDate: new Date(startsAt),
        endDate: new Date(endsAt),
      });
    }
    return 'added';
  },
};

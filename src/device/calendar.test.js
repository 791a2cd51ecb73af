import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const createCalendar = (overrides) => ({
  allowsModifications: true,
  isVisible: true,
  isPrimary: false,
  createEvent: jest.fn(),
  ...overrides,
});

const createShiftEvent = (date = '2027-02-04') => ({
  title: 'Relieving at Kōwhai Kids',
  startsAt: `${date}T07:30:00+13:00`,
  endsAt: `${date}T15:00:00+13:00`,
  timeZone: 'Pacific/Auckland',
});

describe('calendar.addEvents', () => {
  let defaultCalendar;

  beforeEach(() => {
    defaultCalendar = createCalendar();
    getDefaultCalendarSync.mockReturnValue(defaultCalendar);
    getCalendars.mockResolvedValue([defaultCalendar]);
    requestCalendarPermissions.mockResolvedValue({ granted: true });
  });

  it('requests write-only access', async () => {
    await calendar.addEvents([createShiftEvent()]);

    expect(requestCalendarPermissions).toHaveBeenLastCalledWith(true);
  });

  it('adds every event', async () => {
    const events = [createShiftEvent('2027-02-04'), createShiftEvent('2027-02-05')];

    await calendar.addEvents(events);

    expect(defaultCalendar.createEvent).toHaveBeenCalledTimes(2);
  });

  it('is added when the permission is granted', async () => {
    expect(await calendar.addEvents([createShiftEvent()])).toBe('added');
  });

  it('keeps an event’s instants and time zone', async () => {
    await calendar.addEvents([createShiftEvent('2027-02-04')]);

    expect(defaultCalendar.createEvent).toHaveBeenCalledWith({
      title: 'Relieving at Kōwhai Kids',
      startDate: new Date('2027-02-03T18:30:00Z'),
      endDate: new Date('2027-02-04T02:00:00Z'),
      timeZone: 'Pacific/Auckland',
    });
  });

  it.each([
    ['denied', true],
    ['blocked', false],
  ])('is %s on a refusal with canAskAgain %p', async (expectedStatus, canAskAgain) => {
    requestCalendarPermissions.mockResolvedValue({ granted: false, canAskAgain });

    expect(await calendar.addEvents([createShiftEvent()])).toBe(expectedStatus);
  });

  describe('on Android', () => {
    let replacedPlatform;

    beforeEach(() => {
      replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
    });

    afterEach(() => replacedPlatform.restore());

    it('prefers the primary calendar', async () => {
      const primaryCalendar = createCalendar({ isPrimary: true });
      getCalendars.mockResolvedValue([createCalendar(), primaryCalendar]);

      await calendar.addEvents([createShiftEvent()]);

      expect(primaryCalendar.createEvent).toHaveBeenCalledTimes(1);
    });

    it('rejects when every calendar is read-only or hidden', async () => {
      getCalendars.mockResolvedValue([
        createCalendar({ allowsModifications: false }),
        createCalendar({ isVisible: false }),
      ]);

      await expect(calendar.addEvents([createShiftEvent()])).rejects.toThrow(
        'no writable calendar',
      );
    });
  });
});

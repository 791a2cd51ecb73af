import notifee, { EventType } from '@notifee/react-native';

import { createNotification } from './notificationContent';
import { trackNotificationPresses } from './notificationPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const data = { kind: 'invited', jobId: 'job-1' };
const notification = { id: '1', ...createNotification({ title: 'Invited', body: 'Today', data }) };

const emitEvent = ({ source = 'onForegroundEvent', type = EventType.PRESS } = {}) => {
  const [observer] = notifee[source].mock.lastCall;
  return observer({ type, detail: { notification } });
};

describe('notification presses', () => {
  let presses;
  let listener;

  beforeEach(() => {
    notifee.getInitialNotification.mockResolvedValue(null);
    presses = trackNotificationPresses();
    listener = jest.fn();
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers a press from %s',
    async (source) => {
      presses.subscribeToPresses(listener);

      await emitEvent({ source });

      expect(listener.mock.calls).toEqual([[data]]);
    },
  );

  it('ignores a dismissal', async () => {
    presses.subscribeToPresses(listener);

    await emitEvent({ type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops calling a listener that unsubscribed', async () => {
    const unsubscribe = presses.subscribeToPresses(listener);

    unsubscribe();
    await emitEvent();

    expect(listener).not.toHaveBeenCalled();
  });

  it('has no initial press after a normal start', async () => {
    expect(await presses.getInitialPress()).toBeNull();
  });

  it('returns the press that caused a cold start', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });

    expect(await presses.getInitialPress()).toEqual(data);
  });

  it('returns a press that arrived before any listener as the initial press', async () => {
    await emitEvent();

    expect(await presses.getInitialPress()).toEqual(data);
  });

  it('does not repeat the initial press as an event', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    presses.subscribeToPresses(listener);
    await presses.getInitialPress();

    await emitEvent();

    expect(listener).not.toHaveBeenCalled();
  });
});

import notifee, { EventType } from '@notifee/react-native';

import { getNotificationData } from './notificationContent';

/**
 * notifee reports the press that starts the app both as an event and as the initial notification,
 * in either order. Each press is delivered once, through whichever arrives first.
 */
export const trackNotificationPresses = () => {
  const listeners = new Set();
  const deliveredIds = new Set();
  let pendingNotification = null;

  const consumePress = (notification) => {
    if (!notification || deliveredIds.has(notification.id)) return null;
    deliveredIds.add(notification.id);
    return getNotificationData(notification);
  };

  const dispatchPress = async ({ type, detail }) => {
    if (type !== EventType.PRESS) return;
    if (listeners.size === 0) {
      pendingNotification = detail.notification;
      return;
    }
    const data = consumePress(detail.notification);
    if (data) listeners.forEach((listener) => listener(data));
  };

  notifee.onForegroundEvent(dispatchPress);
  notifee.onBackgroundEvent(dispatchPress);

  return {
    getInitialPress: async () => {
      const initialPress = await notifee.getInitialNotification();
      return consumePress(initialPress?.notification ?? pendingNotification);
    },
    subscribeToPresses: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

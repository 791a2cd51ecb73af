import { AndroidStyle } from '@notifee/react-native';
import { Platform } from 'react-native';

import { brandColors } from '../theme';
import { getChannelId } from './notificationChannels';

/** On Android, notifee renders a title and body as HTML. */
const escapeText = (text) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

export const createNotification = ({ title, body, data }) => ({
  title: escapeText(title),
  body: escapeText(body),
  // notifee rejects null and boolean values, such as a null `jobId`.
  data: { json: JSON.stringify(data) },
  ios: { sound: 'default' },
  android: {
    channelId: getChannelId(data.kind),
    smallIcon: 'ic_notification',
    color: brandColors.gradient[0],
    showTimestamp: true,
    // Without a press action, a press does not open the app.
    pressAction: { id: 'default' },
    style: body ? { type: AndroidStyle.BIGTEXT, text: escapeText(body) } : undefined,
  },
});

export const getNotificationData = (notification) => JSON.parse(notification.data.json);

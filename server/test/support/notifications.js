import { readItems } from './api-client.js';

/** Newest first. */
export const listNotifications = (user) => readItems(user.api.get('/notifications'));

export async function listNotificationKinds(user) {
  const notifications = await listNotifications(user);
  return notifications.map(({ kind }) => kind);
}

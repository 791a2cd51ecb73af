import { apiClient } from '../../../api/client';

export const notificationsApi = {
  /** @returns {Promise<import('../../../api/schema').components['schemas']['NotificationPage']>} */
  listNotifications: (params) => apiClient.get('/notifications', { params }),

  /** @returns {Promise<import('../../../api/schema').components['schemas']['UnreadCount']>} */
  countUnread: () => apiClient.get('/notifications/unread-count'),

  markRead: (notificationId) => apiClient.post(`/notifications/${notificationId}/read`),

  markAllRead: () => apiClient.post('/notifications/read'),

  registerPushToken: (pushToken) => apiClient.put('/me/push-token', { pushToken }),
};

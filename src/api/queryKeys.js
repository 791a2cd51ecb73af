// Keys nest, so invalidating one also invalidates every key that extends it.

export const meKeys = {
  all: ['me'],
};

export const jobKeys = {
  all: ['jobs'],
  lists: () => [...jobKeys.all, 'list'],
  list: (filters = {}) => [...jobKeys.lists(), filters],
  detail: (jobId) => [...jobKeys.all, 'detail', jobId],
  shortlist: (jobId) => [...jobKeys.detail(jobId), 'shortlist'],
  applications: (jobId) => [...jobKeys.detail(jobId), 'applications'],
  questions: (jobId) => [...jobKeys.detail(jobId), 'questions'],
  checkRecord: (jobId, applicationId) => [...jobKeys.detail(jobId), 'checkRecord', applicationId],
};

export const jobDraftKeys = {
  all: ['jobDrafts'],
  defaults: () => [...jobDraftKeys.all, 'defaults'],
  calendar: (dateRange) => [...jobDraftKeys.all, 'calendar', dateRange],
  preview: (request) => [...jobDraftKeys.all, 'preview', request],
};

export const bookingKeys = {
  all: ['bookings'],
  list: (period) => [...bookingKeys.all, period],
};

export const hoursKeys = {
  all: ['hours'],
  range: (dateRange) => [...hoursKeys.all, dateRange],
};

export const availabilityKeys = {
  all: ['availability'],
};

export const notificationKeys = {
  all: ['notifications'],
  list: () => [...notificationKeys.all, 'list'],
  unreadCount: () => [...notificationKeys.all, 'unreadCount'],
};

export const pushKeys = {
  all: ['push'],
  permission: () => [...pushKeys.all, 'permission'],
  token: () => [...pushKeys.all, 'token'],
};

export const teamKeys = {
  all: ['team'],
  members: () => [...teamKeys.all, 'members'],
  invitations: () => [...teamKeys.all, 'invitations'],
};

export const teacherPreferenceKeys = {
  all: ['teacherPreferences'],
  list: (preference) => [...teacherPreferenceKeys.all, preference],
};

export const localityKeys = {
  all: ['localities'],
  search: (query) => [...localityKeys.all, query],
};

export const verificationKeys = {
  all: ['verification'],
  lists: () => [...verificationKeys.all, 'list'],
  list: (filters = {}) => [...verificationKeys.lists(), filters],
  counts: () => [...verificationKeys.lists(), 'counts'],
  detail: (userId) => [...verificationKeys.all, 'detail', userId],
  auditLog: (userId) => [...verificationKeys.detail(userId), 'auditLog'],
};

export const fileKeys = {
  all: ['files'],
  detail: (fileId) => [...fileKeys.all, fileId],
};

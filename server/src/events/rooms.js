export const getUserRoom = (userId) => `user:${userId}`;
export const getJobRoom = (jobId) => `job:${jobId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;
export const getPushRoom = (pushToken) => `push:${pushToken}`;

export const isJobRoom = (room) => room.startsWith(getJobRoom(''));

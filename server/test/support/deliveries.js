import { randomUUID } from 'node:crypto';

import { readBody } from './api-client.js';
import { bookTeacher, publishJob } from './jobs.js';
import { listNotifications } from './notifications.js';
import { createAdmin, createTeacher } from './people.js';
import { server } from './test-server.js';

export async function registerPushToken(user, pushToken = randomUUID()) {
  await readBody(user.api.put('/me/push-token').send({ pushToken }));
  return pushToken;
}

/** An open job that matches one teacher, who has a registered device. No task has run yet. */
export async function createMatchedJob(teacherValues, jobValues) {
  const admin = await createAdmin();
  const teacher = await createTeacher(teacherValues);
  const pushToken = await registerPushToken(teacher);
  return { admin, teacher, pushToken, job: await publishJob(admin, jobValues) };
}

/** As `createMatchedJob`, with the teacher booked. */
export async function createBookedJob(teacherValues, jobValues) {
  const { admin, teacher, job } = await createMatchedJob(teacherValues, jobValues);
  return { admin, teacher, job, application: await bookTeacher(admin, job, teacher) };
}

/** Returns `{[channel]: status}` for the user's newest notification of `kind`. */
export async function getDeliveryStatuses(user, kind) {
  const notifications = await listNotifications(user);
  const { deliveries } = notifications.find((notification) => notification.kind === kind);
  return Object.fromEntries(deliveries.map(({ channel, status }) => [channel, status]));
}

/** The start of each subject, before the job's details. */
export const listEmailTitles = ({ email }) =>
  server.mailCatcher.listMessagesTo(email).map(({ subject }) => subject.split(': ')[0]);

export const findEmail = ({ email }, subjectText) =>
  server.mailCatcher.listMessagesTo(email).find(({ subject }) => subject.includes(subjectText));

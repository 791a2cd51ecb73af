import { randomUUID } from 'node:crypto';

import { readBody, readItems } from './api-client.js';

/** One ECE shift, today from 7:30 am to 3:30 pm. `endDate` defaults to `startDate`. */
export const buildJobRequest = ({ startDate = '2027-02-04', ...values } = {}) => ({
  id: randomUUID(),
  startDate,
  endDate: startDate,
  dailyStart: '07:30',
  dailyEnd: '15:30',
  sector: 'ece',
  ageGroup: 'Under 2s',
  qualifiedRequired: false,
  ...values,
});

export const publishJob = (admin, values) =>
  readBody(admin.api.post('/jobs').send(buildJobRequest(values)));

export const getJob = (user, job) => readBody(user.api.get(`/jobs/${job.id}`));

export const getShortlist = (admin, job) => readItems(admin.api.get(`/jobs/${job.id}/shortlist`));

export async function inviteTeacher(admin, job, teacher) {
  const [application] = await readItems(
    admin.api.post(`/jobs/${job.id}/invitations`).send({ teacherIds: [teacher.id] }),
  );
  return application;
}

export const applyForJob = (teacher, job) =>
  readBody(teacher.api.post(`/jobs/${job.id}/applications`));

/** The teacher applies and the admin confirms. Returns the application. */
export async function bookTeacher(admin, job, teacher) {
  const { id } = await applyForJob(teacher, job);
  return readBody(admin.api.post(`/applications/${id}/confirm`));
}

export const cancelJob = (admin, job) => readBody(admin.api.post(`/jobs/${job.id}/cancel`));

export const refreshShortlist = (admin, job) =>
  readItems(admin.api.post(`/jobs/${job.id}/shortlist/refresh`));

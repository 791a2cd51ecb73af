import { describe, expect, it } from 'vitest';

import { countStatuses, readItems } from '../support/api-client.js';
import { createApplication, sendAction } from '../support/applications.js';
import { listHours } from '../support/hours.js';
import { applyForJob, inviteTeacher, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createAdmin, createTeacher, createTeachers } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';

setUpServer();

async function createJobWithApplicants(applicantCount) {
  const admin = await createAdmin();
  const job = await publishJob(admin);
  const teachers = await createTeachers(applicantCount);
  const applications = await Promise.all(teachers.map((teacher) => applyForJob(teacher, job)));
  return { admin, job, teachers, applications };
}

const confirmAll = (admin, applications) =>
  countStatuses(applications.map((application) => sendAction(admin, application, 'confirm')));

describe('twenty simultaneous confirmations', () => {
  it('book one teacher for one job', async () => {
    const { admin, applications } = await createJobWithApplicants(20);

    const statusCounts = await confirmAll(admin, applications);

    expect(statusCounts).toEqual({ 200: 1, 409: 19 });
    expect(await listHours(admin)).toHaveLength(1);
  });

  it('book one teacher for one of their overlapping jobs', async () => {
    const admin = await createAdmin();
    const teacher = await createTeacher();
    const applications = [];
    while (applications.length < 20) {
      applications.push(await applyForJob(teacher, await publishJob(admin)));
    }

    const statusCounts = await confirmAll(admin, applications);

    expect(statusCounts).toEqual({ 200: 1, 409: 19 });
    expect(await readItems(teacher.api.get('/bookings?period=upcoming'))).toHaveLength(1);
  });

  it('fill four overlapping jobs with four of their five shared applicants', async () => {
    const admin = await createAdmin();
    const teachers = await createTeachers(5);
    const jobs = await Promise.all(Array.from({ length: 4 }, () => publishJob(admin)));
    const applications = await Promise.all(
      teachers.flatMap((teacher) => jobs.map((job) => applyForJob(teacher, job))),
    );

    const statusCounts = await confirmAll(admin, applications);

    expect(statusCounts).toEqual({ 200: 4, 409: 16 });
  });

  it('of one application all succeed and notify once', async () => {
    const { admin, teacher, application } = await createApplication('applied');

    const statusCounts = await confirmAll(admin, Array(20).fill(application));

    expect(statusCounts).toEqual({ 200: 20 });
    expect(await listNotificationKinds(teacher)).toEqual(['confirmed']);
  });
});

it('books one of two teachers who accept at once under autoConfirm, and tells the other', async () => {
  const admin = await createAdmin();
  const teachers = await createTeachers(2);
  const job = await publishJob(admin, { autoConfirm: true });
  const invitations = await Promise.all(
    teachers.map((teacher) => inviteTeacher(admin, job, teacher)),
  );

  const statusCounts = await countStatuses(
    teachers.map((teacher, index) => sendAction(teacher, invitations[index], 'accept')),
  );

  const kindsByTeacher = await Promise.all(teachers.map(listNotificationKinds));
  expect(statusCounts).toEqual({ 200: 1, 409: 1 });
  expect(kindsByTeacher.map(([latestKind]) => latestKind).sort()).toEqual(['confirmed', 'filled']);
});

it('stores one application for simultaneous requests to apply', async () => {
  const { admin, teacher, job } = await createApplication('none');

  await Promise.all(Array.from({ length: 5 }, () => applyForJob(teacher, job)));

  expect(await readItems(admin.api.get(`/jobs/${job.id}/applications`))).toHaveLength(1);
});

it('cancels a job while its applicants delete their accounts', async () => {
  const { admin, job, teachers } = await createJobWithApplicants(10);

  const statusCounts = await countStatuses([
    admin.api.post(`/jobs/${job.id}/cancel`),
    ...teachers.map((teacher) => teacher.api.delete('/me')),
  ]);

  expect(statusCounts).toEqual({ 200: 1, 204: 10 });
});

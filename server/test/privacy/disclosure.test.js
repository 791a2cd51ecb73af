import { beforeEach, describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { applyForJob, bookTeacher, getJob, publishJob } from '../support/jobs.js';
import { attachDocument, onboardTeacher, signInByEmail } from '../support/onboarding.js';
import { createAdmin, createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { listPeople } from '../support/verification.js';

setUpServer();

const HOME_POINT = { lat: -36.851234, lng: 174.741234 };

let admin;
let teacher;
let job;

beforeEach(async () => {
  admin = await createAdmin();
  teacher = await createTeacher(HOME_POINT);
  job = await publishJob(admin);
});

/** Everything that the admin's screens load about the job, as one string. */
async function readProviderResponses(...otherRoutes) {
  const routes = [
    '/jobs',
    `/jobs/${job.id}`,
    `/jobs/${job.id}/shortlist`,
    `/jobs/${job.id}/applications`,
    '/notifications',
    '/hours?startDate=2027-02-01&endDate=2027-02-07',
    ...otherRoutes,
  ];
  return JSON.stringify(await Promise.all(routes.map((route) => readBody(admin.api.get(route)))));
}

describe('a provider', () => {
  it("never receives a booked teacher's home point, email or document id", async () => {
    const document = await attachDocument(teacher, 'police_vet');
    const application = await bookTeacher(admin, job, teacher);
    const privateValues = [HOME_POINT.lat, HOME_POINT.lng, teacher.email, document.id];

    const responses = await readProviderResponses(`/applications/${application.id}/check-record`);

    expect(privateValues.filter((value) => responses.includes(value))).toEqual([]);
  });

  it("does not receive an applicant's home point, email or phone", async () => {
    await applyForJob(teacher, job);
    const privateValues = [HOME_POINT.lat, HOME_POINT.lng, teacher.email, teacher.phone];

    const responses = await readProviderResponses();

    expect(privateValues.filter((value) => responses.includes(value))).toEqual([]);
  });

  it("receives a booked teacher's phone", async () => {
    await bookTeacher(admin, job, teacher);

    expect(await readProviderResponses()).toContain(teacher.phone);
  });
});

describe('a teacher', () => {
  it("does not receive the admin's phone as an applicant", async () => {
    await applyForJob(teacher, job);

    expect(JSON.stringify(await getJob(teacher, job))).not.toContain(admin.phone);
  });

  it("receives the admin's phone once booked", async () => {
    await bookTeacher(admin, job, teacher);

    expect(JSON.stringify(await getJob(teacher, job))).toContain(admin.phone);
  });
});

describe('the log', () => {
  it('holds no email, name, phone or search text', async () => {
    await signInByEmail('hinewai@example.com');
    await onboardTeacher({ displayName: 'Hinewai Paki', phone: '+64211234567' });
    await listPeople(await createVerifier(), { query: 'Hinewai' });

    expect(server.logLines.join('')).not.toMatch(/hinewai|\+64211234567/i);
  });
});

import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { bookTeacher, publishJob } from '../support/jobs.js';
import { attachDocument, deleteAccount, signInByEmail } from '../support/onboarding.js';
import {
  createAdmin,
  createColleague,
  createNewUser,
  createSession,
  createTeacher,
  createVerifier,
} from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { listTeamMembers } from '../support/team.js';
import { server } from '../support/test-server.js';
import { listPeople } from '../support/verification.js';

setUpServer();

describe('deleting an account', () => {
  it.each([
    ['a user without a role', createNewUser],
    ['a pending teacher', () => createTeacher({ status: 'pending' })],
    ['a rejected admin', () => createAdmin({ status: 'rejected' })],
    ['a suspended teacher', () => createTeacher({ status: 'suspended' })],
    ['a verifier', createVerifier],
  ])('is available to %s', async (_description, createUser) => {
    const user = await createUser();

    const { status } = await user.api.delete('/me');

    expect(status).toBe(204);
  });

  it("revokes another device's token", async () => {
    const teacher = await createTeacher();
    const otherSession = await createSession(teacher);

    await deleteAccount(teacher);

    expect((await otherSession.api.get('/me')).status).toBe(401);
  });

  it('frees the email for a new account', async () => {
    const teacher = await createTeacher();
    await deleteAccount(teacher);

    const user = await signInByEmail(teacher.email);

    expect(user).toMatchObject({ id: expect.not.stringContaining(teacher.id), role: null });
  });

  it('hides the person from verifiers', async () => {
    await deleteAccount(await createTeacher());

    expect(await listPeople(await createVerifier(), {})).toEqual([]);
  });

  it('hides their documents from verifiers', async () => {
    const teacher = await createTeacher();
    const verifier = await createVerifier();
    const file = await attachDocument(teacher, 'police_vet');

    await deleteAccount(teacher);

    expect((await verifier.api.get(`/files/${file.id}`)).status).toBe(404);
  });

  it('hides an admin from her team', async () => {
    const admin = await createAdmin();

    await deleteAccount(await createColleague(admin));

    expect(await listTeamMembers(admin)).toMatchObject([{ id: admin.id }]);
  });

  it.each([
    '/jobs',
    '/jobs/:jobId/applications',
    '/jobs/:jobId/questions',
    '/applications/:applicationId/check-record',
    '/notifications',
    '/teachers?preference=favourite',
    '/hours?startDate=2027-02-01&endDate=2027-02-07',
    '/hours/export?startDate=2027-02-01&endDate=2027-02-07',
  ])("hides a teacher's details from GET %s before the purge", async (routeTemplate) => {
    const admin = await createAdmin();
    const teacher = await createTeacher({
      displayName: 'Mere Paki',
      phone: '+64211234567',
      registrationNo: 'TC-8842',
    });
    const job = await publishJob(admin);
    await readBody(
      teacher.api.post(`/jobs/${job.id}/questions`).send({ text: 'Is there parking?' }),
    );
    const application = await bookTeacher(admin, job, teacher);
    await readBody(
      admin.api.put(`/teachers/${teacher.id}/preference`).send({ preference: 'favourite' }),
    );
    server.clock.setTime('2027-02-04T18:00:00+13:00');
    const route = routeTemplate.replace(':jobId', job.id).replace(':applicationId', application.id);
    const hasDetails = async () =>
      /Mere|Paki|\+64211234567|TC-8842/.test((await admin.api.get(route)).text);
    const hadDetails = await hasDetails();

    await deleteAccount(teacher);

    expect({ before: hadDetails, after: await hasDetails() }).toEqual({
      before: true,
      after: false,
    });
  });
});

import { beforeEach, describe, expect, it } from 'vitest';

import { Queue } from '../../src/tasks/queues.js';
import { readBody, readItems } from '../support/api-client.js';
import { createApplication, runAction } from '../support/applications.js';
import { listEmailTitles } from '../support/deliveries.js';
import { listStoredFilePaths, PDF_CONTENT, uploadFile, uploadPhoto } from '../support/files.js';
import { applyForJob, bookTeacher, getJob, publishJob } from '../support/jobs.js';
import {
  attachDocument,
  buildOrganisationRequest,
  buildTeacherRequest,
  deleteAccount,
  getProfile,
  signInByEmail,
  updateProfile,
} from '../support/onboarding.js';
import { createAdmin, createColleague, createTeacher, createVerifier } from '../support/people.js';
import { listQuestions } from '../support/questions.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks, runScheduledTask } from '../support/tasks.js';
import { inviteColleague, removeMember } from '../support/team.js';
import { server } from '../support/test-server.js';
import { recordCheck, recordDecision, verifyUser } from '../support/verification.js';

setUpServer();

// Every text that the deleted person types, or that is typed about her, contains NAME.
const NAME = 'Hinewai';
const EMAIL = 'hinewai@example.com';
const PHONE = '+64219876543';
const HOME_POINT = { lat: -36.851234, lng: 174.741234 };
const AWAY_DATE = '2027-03-17';
const PERSONAL_VALUES = [NAME, EMAIL, PHONE, 'VET-5531'];
const TEACHER_VALUES = [...PERSONAL_VALUES, 'TC-8842', AWAY_DATE, ...Object.values(HOME_POINT)];
const ADMIN_VALUES = [...PERSONAL_VALUES, 'Tumuaki', '77 Rimu Road', 'LIC-7719'];

let verifier;

beforeEach(async () => {
  verifier = await createVerifier();
});

/** Returns those of `values` that occur in any row of any table, the task queue's included. */
async function searchDatabase(values) {
  const { rows: tables } = await server.orm.execute(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const { rows } = await server.orm.execute(
    tables.map(({ name }) => `select record::text from ${name} record`).join(' union all '),
  );
  return values.filter((value) => rows.some(({ record }) => record.includes(value)));
}

async function joinAndVerify(route, buildRequest, values) {
  const user = await signInByEmail(EMAIL);
  const { id: fileId } = await uploadFile(user, PDF_CONTENT, `${NAME}.pdf`);
  const documents = ['id', 'police_vet'].map((kind) => ({ kind, fileId }));
  await readBody(
    user.api.post(route).send(await buildRequest(user, { phone: PHONE, documents, ...values })),
  );
  await recordCheck(verifier, user, 'police_vet', { vetReference: 'VET-5531' });
  await verifyUser(verifier, user);
  await recordDecision(verifier, user, 'note', { note: `Kia ora ${NAME}.` });
  await updateProfile(user, { displayName: `${NAME} Ngata` });
  await attachDocument(user, 'police_vet');
  await uploadFile(user, PDF_CONTENT, `${NAME} unattached.pdf`);
  return user;
}

async function askAndAnswer(job, { teacher, text, admin, answer }) {
  const question = await readBody(teacher.api.post(`/jobs/${job.id}/questions`).send({ text }));
  await readBody(admin.api.patch(`/questions/${question.id}`).send({ answer }));
}

async function completeJobs() {
  await runQueuedTasks();
  server.clock.advanceTime({ days: 2 });
  await runScheduledTask(Queue.COMPLETE_JOBS);
}

async function createTeacherWithHistory() {
  const admin = await createAdmin();
  const teacher = await joinAndVerify('/teachers', buildTeacherRequest, {
    displayName: `${NAME} Paki`,
    registrationNo: 'TC-8842',
    homePoint: HOME_POINT,
  });
  await updateProfile(teacher, { teacher: { photoId: (await uploadPhoto(teacher)).id } });
  await readBody(
    teacher.api
      .put('/me/availability')
      .send({ overrides: [{ date: AWAY_DATE, available: false }] }),
  );
  await inviteColleague(admin, EMAIL);
  const application = await applyForJob(teacher, await publishJob(admin));
  await readBody(
    teacher.api.post(`/applications/${application.id}/withdraw`).send({ reason: `Sorry, ${NAME}` }),
  );
  const job = await publishJob(admin);
  await askAndAnswer(job, {
    teacher,
    text: `${NAME} here. Parking?`,
    admin,
    answer: `Yes, ${NAME}.`,
  });
  await bookTeacher(admin, job, teacher);
  await completeJobs();
  return { teacher, admin, job };
}

async function createAdminWithHistory() {
  const teacher = await createTeacher();
  const admin = await joinAndVerify('/organisations', buildOrganisationRequest, {
    adminName: `${NAME} Paki`,
    jobTitle: 'Tumuaki',
    address: '77 Rimu Road',
    licenceNo: 'LIC-7719',
  });
  await updateProfile(admin, { organisation: { arrivalInstructions: `Ask for ${NAME}.` } });
  const application = await bookTeacher(admin, await publishJob(admin), teacher);
  await readBody(
    admin.api.post(`/applications/${application.id}/release`).send({ reason: `Ring ${NAME}.` }),
  );
  const job = await publishJob(admin, { notes: `Call ${NAME} on ${PHONE}.` });
  await askAndAnswer(job, { teacher, text: 'Parking?', admin, answer: `Yes. Thanks, ${NAME}` });
  await bookTeacher(admin, job, teacher);
  await completeJobs();
  return { teacher, admin, job };
}

async function deleteAndPurge(user) {
  await deleteAccount(user);
  await runScheduledTask(Queue.PURGE_DELETED_USERS);
}

describe('purging a teacher', () => {
  it('removes her values from every table', async () => {
    const { teacher } = await createTeacherWithHistory();
    const valuesBefore = await searchDatabase(TEACHER_VALUES);

    await deleteAndPurge(teacher);

    expect({ before: valuesBefore, after: await searchDatabase(TEACHER_VALUES) }).toEqual({
      before: TEACHER_VALUES,
      after: [],
    });
  });

  it('removes only her files from the file store', async () => {
    const { teacher, admin } = await createTeacherWithHistory();
    const otherFile = await uploadFile(admin);

    await deleteAndPurge(teacher);

    expect(await listStoredFilePaths()).toEqual([expect.stringContaining(otherFile.id)]);
  });

  it('leaves a placeholder on the completed job', async () => {
    const { teacher, admin, job } = await createTeacherWithHistory();

    await deleteAndPurge(teacher);

    expect(await getJob(admin, job)).toMatchObject({
      state: 'completed',
      adminView: { bookings: [{ phone: null, teacher: { displayName: 'Former reliever' } }] },
    });
  });

  it("leaves her shift in the provider's hours", async () => {
    const { teacher, admin } = await createTeacherWithHistory();

    await deleteAndPurge(teacher);

    const shifts = await readItems(admin.api.get('/hours?startDate=2027-02-01&endDate=2027-02-07'));
    expect(shifts).toMatchObject([
      { teacherName: 'Former reliever', qualified: true, minutes: 480 },
    ]);
  });

  it('spares a new account with the same email', async () => {
    await deleteAccount(await createTeacher({ email: EMAIL }));
    const newTeacher = await createTeacher({ email: EMAIL, displayName: NAME });

    await runScheduledTask(Queue.PURGE_DELETED_USERS);

    expect(await getProfile(newTeacher)).toMatchObject({ email: EMAIL, displayName: NAME });
  });
});

describe("purging an organisation's only admin", () => {
  it('removes her values from every table', async () => {
    const { admin } = await createAdminWithHistory();
    const valuesBefore = await searchDatabase(ADMIN_VALUES);

    await deleteAndPurge(admin);

    expect({ before: valuesBefore, after: await searchDatabase(ADMIN_VALUES) }).toEqual({
      before: ADMIN_VALUES,
      after: [],
    });
  });

  it('removes her files from the file store', async () => {
    const { admin } = await createAdminWithHistory();

    await deleteAndPurge(admin);

    expect(await listStoredFilePaths()).toEqual([]);
  });

  it("leaves the completed job in the teacher's past bookings", async () => {
    const { teacher, admin, job } = await createAdminWithHistory();

    await deleteAndPurge(admin);

    expect(await readItems(teacher.api.get('/bookings?period=past'))).toMatchObject([
      { jobId: job.id, job: { state: 'completed' } },
    ]);
  });

  it('deletes an organisation that never posted a job', async () => {
    const admin = await createAdmin({ organisation: { name: `${NAME}’s Home Care` } });

    await deleteAndPurge(admin);

    expect(await searchDatabase([NAME])).toEqual([]);
  });
});

describe('purging an admin whose job a colleague still runs', () => {
  async function purgeAuthorOfOpenJob() {
    const admin = await createAdmin();
    const colleague = await createColleague(admin);
    const teacher = await createTeacher();
    const job = await publishJob(admin, { notes: `Bring a hat. ${NAME}` });
    await askAndAnswer(job, { teacher, text: 'Parking?', admin, answer: `Yes. ${NAME}` });
    await deleteAndPurge(admin);
    return { colleague, teacher, job };
  }

  it('clears her notes and answers while it is open', async () => {
    await purgeAuthorOfOpenJob();

    expect(await searchDatabase([NAME])).toEqual([]);
  });

  it("clears the notes that she edited on a colleague's job", async () => {
    const colleague = await createAdmin();
    const admin = await createColleague(colleague);
    const job = await publishJob(colleague);
    await admin.api
      .patch(`/jobs/${job.id}`)
      .send({ notes: `Ask for ${NAME}.` })
      .expect(200);

    await deleteAndPurge(admin);

    expect(await searchDatabase([NAME])).toEqual([]);
  });

  it('leaves the question for the colleague to answer', async () => {
    const { colleague, job } = await purgeAuthorOfOpenJob();

    expect(await listQuestions(colleague, job)).toMatchObject([{ text: 'Parking?', answer: null }]);
  });

  it('cancels a queued email of her answer', async () => {
    const { teacher } = await purgeAuthorOfOpenJob();

    await runQueuedTasks();

    expect(listEmailTitles(teacher)).toEqual(['New job 4.0 km away']);
  });
});

describe('purging an admin who was removed from her team', () => {
  it('clears the release reason on a job that she posted', async () => {
    const { admin, application } = await createApplication('confirmed');
    await runAction(admin, application, 'release', { reason: `Ring ${NAME}.` });
    await removeMember(await createColleague(admin), admin);

    await deleteAndPurge(admin);

    expect(await searchDatabase([NAME])).toEqual([]);
  });
});

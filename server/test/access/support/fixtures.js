import { FileStore } from '../../../src/files/file-store.js';
import { FilesRepository } from '../../../src/files/files.repository.js';
import { createApiClient, readBody } from '../../support/api-client.js';
import { applyForJob, bookTeacher, inviteTeacher, publishJob } from '../../support/jobs.js';
import { listNotifications } from '../../support/notifications.js';
import {
  createAdmin,
  createColleague,
  createNewUser,
  createTeacher,
  createVerifier,
} from '../../support/people.js';
import { server } from '../../support/test-server.js';

/** Bypasses the API, so that a caller who cannot upload has a file too. Returns its id. */
export async function insertFile(owner) {
  const file = await server.app.get(FilesRepository).insertFile({
    ownerId: owner.id,
    name: 'document.pdf',
    contentType: 'application/pdf',
    createdAt: server.clock.getCurrentTime(),
  });
  await server.app.get(FileStore).writeContent(file, Buffer.from('%PDF-1.7'));
  return file.id;
}

const defineColleague = (status) => async (getFixture) =>
  createColleague(await getFixture('admin'), { status });

const defineApplication = (createApplication) => async (getFixture) =>
  createApplication(
    await getFixture('admin'),
    await getFixture('job'),
    await getFixture('teacher'),
  );

const USER_FACTORIES = {
  anonymous: async () => ({ ...(await createNewUser()), api: createApiClient() }),
  newUser: () => createNewUser(),
  teacher: () => createTeacher(),
  nearbyTeacher: () => createTeacher(),
  distantTeacher: () => createTeacher({ distanceKm: 100 }),
  pendingTeacher: () => createTeacher({ status: 'pending' }),
  rejectedTeacher: () => createTeacher({ status: 'rejected' }),
  suspendedTeacher: () => createTeacher({ status: 'suspended' }),
  admin: () => createAdmin(),
  otherAdmin: () => createAdmin(),
  colleague: defineColleague('verified'),
  pendingAdmin: defineColleague('pending'),
  rejectedAdmin: defineColleague('rejected'),
  suspendedAdmin: defineColleague('suspended'),
  verifier: () => createVerifier(),
  async deletedTeacher() {
    const teacher = await createTeacher();
    await readBody(teacher.api.delete('/me'));
    return teacher;
  },
  async renamedTeacher() {
    const teacher = await createTeacher();
    return readBody(teacher.api.patch('/me').send({ displayName: 'Mere Parata' }));
  },
};

// Every record belongs to `teacher`, to the organisation of `admin`, or to both.
const RECORD_FACTORIES = {
  invitation: defineApplication(inviteTeacher),
  application: defineApplication((_admin, job, teacher) => applyForJob(teacher, job)),
  booking: defineApplication(bookTeacher),
  job: async (getFixture) => publishJob(await getFixture('admin')),
  async endedJob(getFixture) {
    const job = await getFixture('job');
    server.clock.advanceTime({ hours: 12 });
    return job;
  },
  async applicant(getFixture) {
    await getFixture('application');
    return getFixture('teacher');
  },
  async notification(getFixture) {
    await getFixture('invitation');
    const [notification] = await listNotifications(await getFixture('teacher'));
    return notification;
  },
  async question(getFixture) {
    const teacher = await getFixture('teacher');
    const job = await getFixture('job');
    return readBody(teacher.api.post(`/jobs/${job.id}/questions`).send({ text: 'Any parking?' }));
  },
  async teamInvitation(getFixture) {
    const admin = await getFixture('admin');
    const { email } = await getFixture('newUser');
    return readBody(admin.api.post('/team/invitations').send({ email }));
  },
  async policeVetFile(getFixture) {
    const teacher = await getFixture('teacher');
    const fileId = await insertFile(teacher);
    await readBody(teacher.api.put('/me/documents/police_vet').send({ fileId }));
    return { id: fileId };
  },
};

const FACTORIES = { ...USER_FACTORIES, ...RECORD_FACTORIES };

/** Returns `getFixture(name)`, which creates each named user or record on its first use. */
export function createFixtureGetter() {
  const fixturesByName = {};
  return function getFixture(name) {
    fixturesByName[name] ??= FACTORIES[name](getFixture);
    return fixturesByName[name];
  };
}

import { describe, expect, it } from 'vitest';

import { uploadFile, uploadPhoto } from '../support/files.js';
import { bookTeacher, publishJob } from '../support/jobs.js';
import {
  attachDocument,
  buildOrganisationRequest,
  buildTeacherRequest,
  updateProfile,
} from '../support/onboarding.js';
import {
  createAdmin,
  createColleague,
  createNewUser,
  createTeacher,
  createVerifier,
} from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { listAuditEntries } from '../support/verification.js';

setUpServer();

const FILE_NOT_FOUND = { statusCode: 422, code: 'file_not_found' };

const requestFile = (user, file) => user.api.get(`/files/${file.id}`);

async function createTeacherWithDocument() {
  const teacher = await createTeacher();
  return { teacher, document: await attachDocument(teacher, 'police_vet') };
}

async function createTeacherWithPhoto() {
  const teacher = await createTeacher();
  const photo = await uploadPhoto(teacher);
  await updateProfile(teacher, { teacher: { photoId: photo.id } });
  return { teacher, photo };
}

async function createAdminWhoBooked(teacher) {
  const admin = await createAdmin();
  await bookTeacher(admin, await publishJob(admin), teacher);
  return admin;
}

describe('a verification document', () => {
  it('is readable by a verifier', async () => {
    const { document } = await createTeacherWithDocument();

    const { status } = await requestFile(await createVerifier(), document);

    expect(status).toBe(200);
  });

  it('is not found by another teacher', async () => {
    const { document } = await createTeacherWithDocument();

    const { status } = await requestFile(await createTeacher(), document);

    expect(status).toBe(404);
  });

  it('is not found by a provider who booked its owner', async () => {
    const { teacher, document } = await createTeacherWithDocument();

    const { status } = await requestFile(await createAdminWhoBooked(teacher), document);

    expect(status).toBe(404);
  });

  it("is not found by its owner's colleague", async () => {
    const admin = await createAdmin();
    const document = await attachDocument(admin, 'police_vet');

    const { status } = await requestFile(await createColleague(admin), document);

    expect(status).toBe(404);
  });

  it('may not be cached, so that each view reaches the server', async () => {
    const { document } = await createTeacherWithDocument();

    const { headers } = await requestFile(await createVerifier(), document);

    expect(headers['cache-control']).toBe('no-store');
  });

  it("has each of a verifier's views audited", async () => {
    const { teacher, document } = await createTeacherWithDocument();
    const verifier = await createVerifier({ displayName: 'Sam Tuala' });
    const view = { action: 'document_viewed', checkKind: 'police_vet', actorName: 'Sam Tuala' };

    await requestFile(verifier, document);
    await requestFile(verifier, document);

    expect(await listAuditEntries(verifier, teacher)).toMatchObject([
      view,
      view,
      { action: 'document_uploaded' },
    ]);
  });
});

describe('a profile photo', () => {
  it('is readable by a provider who booked the teacher', async () => {
    const { teacher, photo } = await createTeacherWithPhoto();

    const { status } = await requestFile(await createAdminWhoBooked(teacher), photo);

    expect(status).toBe(200);
  });

  it('is not found by a provider who was never shown the teacher', async () => {
    const { photo } = await createTeacherWithPhoto();

    const { status } = await requestFile(await createAdmin(), photo);

    expect(status).toBe(404);
  });

  it('is not found by a provider once it is also a document', async () => {
    const { teacher, photo } = await createTeacherWithPhoto();
    await teacher.api.put('/me/documents/police_vet').send({ fileId: photo.id });

    const { status } = await requestFile(await createAdminWhoBooked(teacher), photo);

    expect(status).toBe(404);
  });

  it('cannot be a PDF', async () => {
    const teacher = await createTeacher();
    const pdf = await uploadFile(teacher);

    const { body } = await teacher.api.patch('/me').send({ teacher: { photoId: pdf.id } });

    expect(body).toMatchObject({ statusCode: 422, errors: [{ field: 'teacher.photoId' }] });
  });
});

describe("another user's file", () => {
  const uploadAsAnotherUser = async () => uploadPhoto(await createNewUser());

  it.each([
    ['/teachers', buildTeacherRequest],
    ['/organisations', buildOrganisationRequest],
  ])('is refused as a document of POST %s', async (route, buildRequest) => {
    const user = await createNewUser();
    const documents = [{ kind: 'id', fileId: (await uploadAsAnotherUser()).id }];

    const { body } = await user.api.post(route).send(await buildRequest(user, { documents }));

    expect(body).toMatchObject(FILE_NOT_FOUND);
  });

  it.each([
    ['teacher', createTeacher],
    ['provider', createAdmin],
  ])("is refused as a %s's renewal", async (_role, createUser) => {
    const user = await createUser();
    const file = await uploadAsAnotherUser();

    const { body } = await user.api.put('/me/documents/police_vet').send({ fileId: file.id });

    expect(body).toMatchObject(FILE_NOT_FOUND);
  });

  it("is refused as a new teacher's photo", async () => {
    const user = await createNewUser();
    const request = await buildTeacherRequest(user, { photoId: (await uploadAsAnotherUser()).id });

    const { body } = await user.api.post('/teachers').send(request);

    expect(body).toMatchObject(FILE_NOT_FOUND);
  });

  it('is refused as a changed photo', async () => {
    const teacher = await createTeacher();
    const file = await uploadAsAnotherUser();

    const { body } = await teacher.api.patch('/me').send({ teacher: { photoId: file.id } });

    expect(body).toMatchObject(FILE_NOT_FOUND);
  });
});

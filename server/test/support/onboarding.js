import { createApiClient, readBody } from './api-client.js';
import { uploadFile } from './files.js';
import { createNewUser, GREY_LYNN } from './people.js';
import { server } from './test-server.js';

// Unlike the factories in people.js, these go through the routes that the app calls.

export async function signInByEmail(email) {
  await readBody(createApiClient().post('/auth/request').send({ email }));
  const code = server.mailCatcher.findSignInCode(email);
  const { token, user } = await readBody(
    createApiClient().post('/auth/verify').send({ email, code }),
  );
  return { ...user, token, api: createApiClient(token) };
}

export const uploadDocuments = (user, kinds) =>
  Promise.all(kinds.map(async (kind) => ({ kind, fileId: (await uploadFile(user)).id })));

export const buildTeacherRequest = async (user, { documents, ...values } = {}) => ({
  displayName: 'Mere Paki',
  phone: '021 123 4567',
  qualified: true,
  registrationNo: '123456',
  sectors: ['ece'],
  homePoint: GREY_LYNN,
  radiusKm: 10,
  availableDays: [1, 2, 3, 4, 5],
  vettingConsent: true,
  documents: documents ?? (await uploadDocuments(user, ['id', 'police_vet'])),
  ...values,
});

export const buildAdminRequest = async (user, { documents, ...values } = {}) => ({
  adminName: 'Jo Bennett',
  jobTitle: 'Centre manager',
  phone: '09 555 0123',
  vettingConsent: true,
  documents: documents ?? (await uploadDocuments(user, ['id'])),
  ...values,
});

export const buildOrganisationRequest = (user, values) =>
  buildAdminRequest(user, {
    name: 'Tūī Street Preschool',
    type: 'ece',
    licenceNo: '45123',
    address: '8 Tūī Street, Grey Lynn',
    point: GREY_LYNN,
    ...values,
  });

async function onboardUser(route, buildRequest, values) {
  const user = await createNewUser();
  const profile = await readBody(user.api.post(route).send(await buildRequest(user, values)));
  return { ...user, ...profile };
}

/** A pending, qualified teacher who has uploaded an ID and a police vet. */
export const onboardTeacher = (values) => onboardUser('/teachers', buildTeacherRequest, values);

/** The pending first admin of a new organisation, who has uploaded an ID. */
export const onboardAdmin = (values) =>
  onboardUser('/organisations', buildOrganisationRequest, values);

export const getProfile = (user) => readBody(user.api.get('/me'));

export const updateProfile = (user, request) => readBody(user.api.patch('/me').send(request));

/** Uploads a new file as the user's document of `kind`, and returns the file. */
export async function attachDocument(user, kind) {
  const file = await uploadFile(user);
  await readBody(user.api.put(`/me/documents/${kind}`).send({ fileId: file.id }));
  return file;
}

export const deleteAccount = (user) => readBody(user.api.delete('/me'));

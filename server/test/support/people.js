import { SessionsService } from '../../src/auth/sessions.service.js';
import { EARTH_RADIUS_KM } from '../../src/database/expressions.js';
import {
  insertAdmin,
  insertOrganisation,
  insertTeacher,
  insertUser,
} from '../../dev/insert-records.js';
import { createApiClient, readBody } from './api-client.js';
import { server } from './test-server.js';

// Each factory returns the user's row with a `token` and a signed-in `api` client.

export const GREY_LYNN = { lat: -36.86, lng: 174.736 };
export const CHATHAM_ISLANDS = { lat: -43.95, lng: -176.56, region: 'Chatham Islands' };

let personCount = 0;

function createIdentity(prefix) {
  personCount += 1;
  return {
    email: `${prefix.toLowerCase()}${personCount}@example.com`,
    displayName: `${prefix} ${personCount}`,
    phone: `+6421${5_550_000 + personCount}`,
  };
}

/** Opens a session for `user`, as on one more device. */
export async function createSession(user) {
  const token = await server.app.get(SessionsService).createSession(user.id);
  return { ...user, token, api: createApiClient(token) };
}

const insertSignedIn = async (insertPerson, values) =>
  createSession(await insertPerson(server.orm, server.clock.getCurrentTime(), values));

/** A verified, qualified ECE teacher who works weekdays and lives `distanceKm` north of Grey Lynn. */
export const createTeacher = ({ distanceKm = 4, ...values } = {}) =>
  insertSignedIn(insertTeacher, {
    ...createIdentity('Teacher'),
    qualified: true,
    registrationNo: values.qualified === false ? null : '123456',
    sectors: ['ece'],
    lat: GREY_LYNN.lat + (distanceKm / EARTH_RADIUS_KM) * (180 / Math.PI),
    lng: GREY_LYNN.lng,
    localityName: 'Ponsonby',
    region: 'Auckland',
    radiusKm: 10,
    availableDays: [1, 2, 3, 4, 5],
    ...values,
  });

/** Another admin of the organisation that `admin` belongs to. */
export const createColleague = ({ organisationId }, values) =>
  insertSignedIn(insertAdmin, {
    ...createIdentity('Admin'),
    jobTitle: 'Centre manager',
    organisationId,
    ...values,
  });

/** A verified admin of a new, verified centre in Grey Lynn. */
export async function createAdmin({ organisation, ...values } = {}) {
  personCount += 1;
  const { id: organisationId } = await insertOrganisation(server.orm, {
    name: 'Little Kōwhai Early Learning',
    type: 'ece',
    licenceNo: String(10_000 + personCount),
    address: '14 Kōwhai Lane, Grey Lynn',
    ...GREY_LYNN,
    localityName: 'Grey Lynn',
    region: 'Auckland',
    ...organisation,
  });
  return createColleague({ organisationId }, values);
}

export const createVerifier = (values) =>
  insertSignedIn(insertUser, { ...createIdentity('Verifier'), role: 'verifier', ...values });

/** Signed in, and yet to choose a role. */
export const createNewUser = (values) =>
  insertSignedIn(insertUser, {
    email: createIdentity('New').email,
    status: 'pending',
    submittedAt: null,
    vettingConsentAt: null,
    ...values,
  });

export const createTeachers = (count, values) =>
  Promise.all(Array.from({ length: count }, () => createTeacher(values)));

/** `preference` is favourite, blocked or null. */
export const setPreference = (admin, teacher, preference) =>
  readBody(admin.api.put(`/teachers/${teacher.id}/preference`).send({ preference }));

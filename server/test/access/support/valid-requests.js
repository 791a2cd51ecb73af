import { EmailLinks } from '../../../src/notifications/email-links.js';
import { createApiClient, readBody } from '../../support/api-client.js';
import { buildJobRequest } from '../../support/jobs.js';
import { GREY_LYNN } from '../../support/people.js';
import { server } from '../../support/test-server.js';
import { insertFile } from './fixtures.js';
import { buildMultipartBody, MULTIPART_TYPE } from './multipart.js';

const DATE_RANGE = { startDate: '2027-02-04', endDate: '2027-02-05' };
const DECISION = { note: 'Please call us.' };
const ADMIN_DETAILS = { adminName: 'Hana Reid', jobTitle: 'Centre manager' };
const TEACHER_DETAILS = {
  displayName: 'Mere Parata',
  qualified: false,
  sectors: ['ece'],
  homePoint: GREY_LYNN,
  radiusKm: 10,
  availableDays: [1],
};
const ORGANISATION_DETAILS = {
  ...ADMIN_DETAILS,
  name: 'Tūī Street Kindergarten',
  type: 'ece',
  licenceNo: '99001',
  address: '2 Tūī Street',
  point: GREY_LYNN,
};

const defineOnboardingBody = (details) => async (caller) => ({
  ...details,
  phone: '021 555 0123',
  vettingConsent: true,
  documents: [{ kind: 'id', fileId: await insertFile(caller) }],
});

async function buildSignInBody({ email }) {
  await readBody(createApiClient().post('/auth/request').send({ email }));
  return { email, code: server.mailCatcher.findSignInCode(email) };
}

function buildUnsubscribeQuery(caller) {
  const url = new URL(server.app.get(EmailLinks).getUnsubscribeUrl(caller.id));
  return Object.fromEntries(url.searchParams);
}

// What a route needs beside its caller. `id` names a fixture, and `query` and `body` are values or
// functions of `(caller, getFixture)`.
const ROUTE_INPUTS = {
  'POST /auth/request': { body: ({ email }) => ({ email }) },
  'POST /auth/verify': { body: buildSignInBody },
  'GET /open/jobs/{id}': { id: 'job' },
  'GET /unsubscribe': { query: buildUnsubscribeQuery },
  'POST /unsubscribe': { query: buildUnsubscribeQuery },

  'PATCH /me': { body: { notifyPush: false } },
  'PUT /me/push-token': { body: { pushToken: 'installation-0123456789' } },
  'PUT /me/availability': { body: { overrides: [{ date: '2027-02-05', available: false }] } },
  'PUT /me/documents/{kind}': {
    kind: 'police_vet',
    body: async (caller) => ({ fileId: await insertFile(caller) }),
  },
  'POST /files': { contentType: MULTIPART_TYPE, body: buildMultipartBody() },
  'GET /files/{id}': { id: 'policeVetFile' },
  'GET /localities': { query: GREY_LYNN },
  'POST /notifications/{id}/read': { id: 'notification' },

  'POST /teachers': { body: defineOnboardingBody(TEACHER_DETAILS) },
  'POST /organisations': { body: defineOnboardingBody(ORGANISATION_DETAILS) },
  'POST /team/invitations/{id}/accept': {
    id: 'teamInvitation',
    body: defineOnboardingBody(ADMIN_DETAILS),
  },
  'POST /team/invitations': { body: { email: 'colleague@example.com' } },
  'DELETE /team/invitations/{id}': { id: 'teamInvitation' },
  'DELETE /team/members/{id}': { id: 'colleague' },
  'GET /teachers': { query: { preference: 'favourite' } },
  'PUT /teachers/{id}/preference': { id: 'applicant', body: { preference: 'favourite' } },

  'GET /job-drafts/calendar': { query: DATE_RANGE },
  'POST /job-drafts/preview': { body: buildJobRequest() },
  'POST /jobs': { body: () => buildJobRequest() },
  'GET /jobs/{id}': { id: 'job' },
  'PATCH /jobs/{id}': { id: 'job', body: { notes: 'Bring a sun hat.' } },
  'POST /jobs/{id}/cancel': { id: 'job' },
  'POST /jobs/{id}/complete': { id: 'endedJob' },
  'GET /jobs/{id}/shortlist': { id: 'job' },
  'POST /jobs/{id}/shortlist/refresh': { id: 'job' },
  'GET /jobs/{id}/questions': { id: 'job' },
  'POST /jobs/{id}/questions': { id: 'job', body: { text: 'Is lunch provided?' } },
  'PATCH /questions/{id}': { id: 'question', body: { answer: 'On the street.' } },

  'POST /jobs/{id}/invitations': {
    id: 'job',
    body: async (_caller, getFixture) => ({ teacherIds: [(await getFixture('teacher')).id] }),
  },
  'GET /jobs/{id}/applications': { id: 'job' },
  'POST /jobs/{id}/applications': { id: 'job' },
  'POST /applications/{id}/accept': { id: 'invitation' },
  'POST /applications/{id}/decline': { id: 'invitation' },
  'POST /applications/{id}/withdraw': { id: 'application' },
  'POST /applications/{id}/confirm': { id: 'application' },
  'POST /applications/{id}/release': { id: 'booking' },
  'GET /applications/{id}/check-record': { id: 'booking' },
  'GET /hours': { query: DATE_RANGE },
  'GET /hours/export': { query: DATE_RANGE },

  'GET /verification/users/{id}': { id: 'teacher' },
  'GET /verification/users/{id}/audit': { id: 'teacher' },
  'PUT /verification/users/{id}/checks/{kind}': {
    id: 'pendingTeacher',
    kind: 'registration',
    body: { result: 'pass' },
  },
  'POST /verification/users/{id}/approve': { id: 'renamedTeacher' },
  'POST /verification/users/{id}/reject': { id: 'pendingTeacher', body: DECISION },
  'POST /verification/users/{id}/suspend': { id: 'teacher', body: DECISION },
  'POST /verification/users/{id}/reinstate': { id: 'suspendedTeacher' },
  'POST /verification/users/{id}/note': { id: 'pendingTeacher', body: DECISION },
};

/** Creates the records that `route` needs, and returns a request that an allowed caller can make. */
export async function prepareValidRequest(route, callerName, getFixture) {
  const { id, kind, query, body, contentType = 'application/json' } = ROUTE_INPUTS[route] ?? {};
  const caller = await getFixture(callerName);
  const resolveInput = (input) => (typeof input === 'function' ? input(caller, getFixture) : input);
  return {
    route,
    caller,
    path: { id: id && (await getFixture(id)).id, kind },
    query: await resolveInput(query),
    body: await resolveInput(body),
    contentType,
  };
}

/** The values of `path` and `query`, and a string `body`, are sent without encoding. */
export function sendRequest({ route, caller, path, query = {}, body, contentType }) {
  const [method, pathTemplate] = route.split(' ');
  const pathname = pathTemplate.replace(/{(\w+)}/g, (_match, name) => path[name]);
  const queryString = Object.entries(query)
    .map((entry) => entry.join('='))
    .join('&');
  const request = caller.api[method.toLowerCase()](`${pathname}?${queryString}`);
  return body === undefined ? request : request.type(contentType).send(body);
}

import { readBody, readItems } from './api-client.js';
import { createVerifier } from './people.js';

export const getReview = (verifier, user) =>
  readBody(verifier.api.get(`/verification/users/${user.id}`));

export const listPeople = (verifier, query) =>
  readItems(verifier.api.get('/verification/users').query(query));

/** Newest first. */
export const listAuditEntries = (verifier, user) =>
  readItems(verifier.api.get(`/verification/users/${user.id}/audit`));

/** The check passes unless `request` gives another `result`. */
export const sendCheck = (verifier, user, kind, request) =>
  verifier.api
    .put(`/verification/users/${user.id}/checks/${kind}`)
    .send({ result: 'pass', ...request });

export const recordCheck = (verifier, user, kind, request) =>
  readBody(sendCheck(verifier, user, kind, request));

/** `action` is approve, reject, suspend, reinstate or note. */
export const sendDecision = (verifier, user, action, request) =>
  verifier.api.post(`/verification/users/${user.id}/${action}`).send(request);

export const recordDecision = (verifier, user, action, request) =>
  readBody(sendDecision(verifier, user, action, request));

export async function passAllChecks(verifier, user) {
  const { unpassedCheckKinds } = await getReview(verifier, user);
  for (const kind of unpassedCheckKinds) {
    await recordCheck(verifier, user, kind, kind === 'police_vet' && { vetReference: '26-04817' });
  }
}

export async function verifyUser(verifier, user) {
  await passAllChecks(verifier, user);
  return recordDecision(verifier, user, 'approve');
}

export const suspendUser = async (user, note = 'We are looking into a complaint.') =>
  recordDecision(await createVerifier(), user, 'suspend', { note });

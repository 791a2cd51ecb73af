import { beforeEach, describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { listNotificationKinds } from '../support/notifications.js';
import {
  attachDocument,
  getProfile,
  onboardAdmin,
  onboardTeacher,
  updateProfile,
} from '../support/onboarding.js';
import { createAdmin, createColleague, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import {
  getReview,
  listAuditEntries,
  passAllChecks,
  recordCheck,
  recordDecision,
  sendCheck,
  sendDecision,
  verifyUser,
} from '../support/verification.js';

setUpServer();

const CHECK_KINDS = ['id', 'police_vet', 'registration'];
const CHECKS_INCOMPLETE = { statusCode: 409, code: 'checks_incomplete' };
const STALE_REVISION = { statusCode: 409, code: 'stale_revision' };
const NOTE = 'Your ID photo is blurry.';

let verifier;
let teacher;

beforeEach(async () => {
  verifier = await createVerifier({ displayName: 'Sam Tuala' });
  teacher = await onboardTeacher({ displayName: 'Mere Paki' });
});

const rejectUser = (user) => recordDecision(verifier, user, 'reject', { note: NOTE });

const resubmitProfile = (user) => readBody(user.api.post('/me/resubmit'));

describe('approval', () => {
  it('verifies a teacher whose checks have passed', async () => {
    await verifyUser(verifier, teacher);

    expect(await getProfile(teacher)).toMatchObject({ status: 'verified' });
  });

  it('notifies the user', async () => {
    await verifyUser(verifier, teacher);

    expect(await listNotificationKinds(teacher)).toEqual(['verification']);
  });

  it.each(CHECK_KINDS)('is refused while the %s check is pending', async (pendingKind) => {
    for (const kind of CHECK_KINDS.filter((otherKind) => otherKind !== pendingKind)) {
      await recordCheck(verifier, teacher, kind);
    }

    const { body } = await sendDecision(verifier, teacher, 'approve');

    expect(body).toMatchObject(CHECKS_INCOMPLETE);
  });

  it.each(CHECK_KINDS)('is refused after the %s check failed', async (kind) => {
    await passAllChecks(verifier, teacher);
    await recordCheck(verifier, teacher, kind, { result: 'fail' });

    const { body } = await sendDecision(verifier, teacher, 'approve');

    expect(body).toMatchObject(CHECKS_INCOMPLETE);
  });

  it('is refused for an admin without a police vet', async () => {
    const admin = await onboardAdmin();
    await recordCheck(verifier, admin, 'id');

    const { body } = await sendDecision(verifier, admin, 'approve');

    expect(body).toMatchObject(CHECKS_INCOMPLETE);
  });

  it('of the first admin verifies the organisation', async () => {
    const { admin } = await verifyUser(verifier, await onboardAdmin());

    expect(admin.organisation.status).toBe('verified');
  });
});

describe('rejection', () => {
  it('shows the user the note', async () => {
    await rejectUser(teacher);

    expect(await getProfile(teacher)).toMatchObject({ status: 'rejected', verifierNote: NOTE });
  });

  it.each([{}, { note: ' \n' }])('is refused with the body %j', async (request) => {
    const { body } = await sendDecision(verifier, teacher, 'reject', request);

    expect(body).toMatchObject({ statusCode: 422, errors: [{ field: 'note' }] });
  });

  it('of the first admin rejects the organisation', async () => {
    const { admin } = await rejectUser(await onboardAdmin());

    expect(admin.organisation.status).toBe('rejected');
  });

  it('of a colleague leaves the organisation verified', async () => {
    const colleague = await createColleague(await createAdmin(), { status: 'pending' });

    const { admin } = await rejectUser(colleague);

    expect(admin.organisation.status).toBe('verified');
  });
});

describe('resubmission', () => {
  it('returns the user to pending without the note', async () => {
    await rejectUser(teacher);

    expect(await resubmitProfile(teacher)).toMatchObject({ status: 'pending', verifierNote: null });
  });

  it('returns a rejected organisation to pending', async () => {
    const firstAdmin = await onboardAdmin();
    await rejectUser(firstAdmin);

    const { admin } = await resubmitProfile(firstAdmin);

    expect(admin.organisation.status).toBe('pending');
  });

  it.each([
    ['id', 'a new ID', () => attachDocument(teacher, 'id')],
    ['id', 'a new name', () => updateProfile(teacher, { displayName: 'Mere Ngata' })],
    ['police_vet', 'a new result', () => attachDocument(teacher, 'police_vet')],
    [
      'registration',
      'a new number',
      () => updateProfile(teacher, { teacher: { registrationNo: '654321' } }),
    ],
  ])('resets only the %s check after %s', async (kind, _description, changeEvidence) => {
    await passAllChecks(verifier, teacher);
    await rejectUser(teacher);
    await changeEvidence();

    const { checks } = await resubmitProfile(teacher);

    expect(checks.filter(({ result }) => result !== 'pass')).toMatchObject([
      { kind, result: 'pending' },
    ]);
  });
});

describe('a note without a decision', () => {
  it('reaches the user, who stays pending', async () => {
    await recordDecision(verifier, teacher, 'note', { note: NOTE });

    expect(await getProfile(teacher)).toMatchObject({ status: 'pending', verifierNote: NOTE });
  });
});

describe('two verifiers deciding at once', () => {
  /** Returns the error bodies of a simultaneous approval and rejection. */
  async function raceDecisions(request) {
    const otherVerifier = await createVerifier();
    const responses = await Promise.all([
      sendDecision(verifier, teacher, 'approve', request),
      sendDecision(otherVerifier, teacher, 'reject', { ...request, note: NOTE }),
    ]);
    return responses.filter(({ ok }) => !ok).map(({ body }) => body);
  }

  it('gives the second a stale revision', async () => {
    await passAllChecks(verifier, teacher);
    const { revision } = await getReview(verifier, teacher);

    expect(await raceDecisions({ revision })).toMatchObject([STALE_REVISION]);
  });

  it('refuses the second even without a revision', async () => {
    await passAllChecks(verifier, teacher);

    expect(await raceDecisions({})).toMatchObject([{ statusCode: 409, code: 'already_decided' }]);
  });
});

describe('a revision', () => {
  it.each([
    ['the user replaces a document', () => attachDocument(teacher, 'id')],
    ['the user changes her name', () => updateProfile(teacher, { displayName: 'Mere Ngata' })],
    ['a check is recorded', () => recordCheck(verifier, teacher, 'registration')],
  ])('is stale after %s', async (_description, changeReview) => {
    const { revision } = await getReview(verifier, teacher);
    await changeReview();

    const { body } = await sendCheck(verifier, teacher, 'id', { revision });

    expect(body).toMatchObject(STALE_REVISION);
  });

  it('stays current after the user changes her radius', async () => {
    const { revision } = await getReview(verifier, teacher);
    await updateProfile(teacher, { teacher: { radiusKm: 20 } });

    const { status } = await sendCheck(verifier, teacher, 'id', { revision });

    expect(status).toBe(200);
  });
});

describe('the audit log', () => {
  it('lists every decision with its actor, newest first', async () => {
    await recordCheck(verifier, teacher, 'id', { result: 'fail' });
    await rejectUser(teacher);
    await resubmitProfile(teacher);
    await recordDecision(verifier, teacher, 'note', { note: 'Thanks.' });
    await verifyUser(verifier, teacher);
    await recordDecision(verifier, teacher, 'suspend', { note: 'A complaint.' });
    await recordDecision(verifier, teacher, 'reinstate');

    const entries = await listAuditEntries(verifier, teacher);

    expect(entries).toMatchObject([
      { action: 'reinstated', actorName: 'Sam Tuala' },
      { action: 'suspended', actorName: 'Sam Tuala', note: 'A complaint.' },
      { action: 'approved', actorName: 'Sam Tuala' },
      { action: 'check_passed', actorName: 'Sam Tuala', checkKind: 'registration' },
      { action: 'check_passed', actorName: 'Sam Tuala', checkKind: 'police_vet' },
      { action: 'check_passed', actorName: 'Sam Tuala', checkKind: 'id' },
      { action: 'note_added', actorName: 'Sam Tuala', note: 'Thanks.' },
      { action: 'resubmitted', actorName: 'Mere Paki' },
      { action: 'rejected', actorName: 'Sam Tuala', note: NOTE },
      { action: 'check_failed', actorName: 'Sam Tuala', checkKind: 'id' },
      { action: 'submitted', actorName: 'Mere Paki' },
    ]);
  });

  it('continues from a cursor', async () => {
    await rejectUser(teacher);
    const route = `/verification/users/${teacher.id}/audit`;
    const { nextCursor } = await readBody(verifier.api.get(route).query({ limit: 1 }));

    const page = await readBody(verifier.api.get(route).query({ cursor: nextCursor }));

    expect(page).toMatchObject({ items: [{ action: 'submitted' }], nextCursor: null });
  });
});

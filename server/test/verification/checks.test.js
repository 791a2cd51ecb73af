import { beforeEach, describe, expect, it } from 'vitest';

import { onboardAdmin, onboardTeacher } from '../support/onboarding.js';
import { createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { recordCheck, sendCheck } from '../support/verification.js';

setUpServer();

const EVIDENCE_MISSING = { statusCode: 409, code: 'evidence_missing' };

let verifier;

beforeEach(async () => {
  verifier = await createVerifier();
});

/** Records the check and returns it as stored. */
async function storeCheck(user, kind, request) {
  const { checks } = await recordCheck(verifier, user, kind, request);
  return checks.find((check) => check.kind === kind);
}

describe('a police vet', () => {
  it('stores its reference and the date of its result', async () => {
    const request = { result: 'pass', vetReference: '26-04817', checkedAt: '2026-08-12' };

    const check = await storeCheck(await onboardTeacher(), 'police_vet', request);

    expect(check).toMatchObject(request);
  });

  it('can be dated today in New Zealand while it is still yesterday in UTC', async () => {
    const teacher = await onboardTeacher();

    const { status } = await sendCheck(verifier, teacher, 'police_vet', {
      checkedAt: '2027-02-04',
    });

    expect(status).toBe(200);
  });

  it('cannot be dated tomorrow', async () => {
    const teacher = await onboardTeacher();

    const { body } = await sendCheck(verifier, teacher, 'police_vet', { checkedAt: '2027-02-05' });

    expect(body).toMatchObject({ statusCode: 422, code: 'check_date_in_future' });
  });

  it('keeps its reference and date when recorded again without them', async () => {
    const teacher = await onboardTeacher();
    const details = { vetReference: '26-04817', checkedAt: '2026-08-12' };
    await storeCheck(teacher, 'police_vet', details);

    const check = await storeCheck(teacher, 'police_vet');

    expect(check).toMatchObject(details);
  });

  it('has its reference cleared by an empty one', async () => {
    const teacher = await onboardTeacher();
    await storeCheck(teacher, 'police_vet', { vetReference: '26-04817' });

    const check = await storeCheck(teacher, 'police_vet', { vetReference: '' });

    expect(check.vetReference).toBeNull();
  });

  it('is given no result date when it fails without one', async () => {
    const check = await storeCheck(await onboardTeacher(), 'police_vet', { result: 'fail' });

    expect(check.checkedAt).toBeNull();
  });

  it('of a teacher cannot pass by its reference alone', async () => {
    const teacher = await createTeacher({ status: 'pending' });

    const { body } = await sendCheck(verifier, teacher, 'police_vet', { vetReference: '26-04817' });

    expect(body).toMatchObject(EVIDENCE_MISSING);
  });

  it('of an admin passes by its reference alone', async () => {
    const check = await storeCheck(await onboardAdmin(), 'police_vet', {
      vetReference: '26-04817',
    });

    expect(check).toMatchObject({ result: 'pass', fileId: null });
  });

  it('of an admin cannot pass with neither a file nor a reference', async () => {
    const { body } = await sendCheck(verifier, await onboardAdmin(), 'police_vet');

    expect(body).toMatchObject(EVIDENCE_MISSING);
  });
});

describe('an ID check', () => {
  it('is dated the day of its latest decision', async () => {
    const teacher = await onboardTeacher();
    await storeCheck(teacher, 'id', { result: 'fail' });
    server.clock.advanceTime({ days: 5 });

    const check = await storeCheck(teacher, 'id', { result: 'pass' });

    expect(check.checkedAt).toBe('2027-02-09');
  });
});

describe('a registration check', () => {
  it('passes without a file', async () => {
    const check = await storeCheck(await onboardTeacher(), 'registration');

    expect(check).toMatchObject({ result: 'pass', fileId: null });
  });

  it('does not exist for an unqualified teacher', async () => {
    const teacher = await onboardTeacher({ qualified: false });

    const { status } = await sendCheck(verifier, teacher, 'registration');

    expect(status).toBe(404);
  });
});

describe('failing a check', () => {
  it('leaves a pending user pending', async () => {
    const review = await recordCheck(verifier, await onboardTeacher(), 'id', { result: 'fail' });

    expect(review.status).toBe('pending');
  });

  it.each(['id', 'police_vet', 'registration'])(
    'of kind %s suspends a verified user',
    async (kind) => {
      const review = await recordCheck(verifier, await createTeacher(), kind, { result: 'fail' });

      expect(review.status).toBe('suspended');
    },
  );
});

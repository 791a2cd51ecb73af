import { beforeEach, describe, expect, it } from 'vitest';

import { getShortlist, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { attachDocument, getProfile } from '../support/onboarding.js';
import { createAdmin, createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { listPeople, recordCheck, recordDecision, sendDecision } from '../support/verification.js';

setUpServer();

let verifier;
let teacher;

beforeEach(async () => {
  verifier = await createVerifier();
  teacher = await createTeacher({ policeVetDate: '2024-02-04' });
});

describe('a police vet that is three years old today', () => {
  it('is flagged to its user', async () => {
    expect(await getProfile(teacher)).toMatchObject({
      isPoliceVetRenewalDue: true,
      policeVetRenewalDate: '2027-02-04',
    });
  });

  it('is in the Renewals queue, unlike one that is a day newer', async () => {
    await createTeacher({ policeVetDate: '2024-02-05' });

    expect(await listPeople(verifier, { queue: 'renewals' })).toMatchObject([{ id: teacher.id }]);
  });

  it("is flagged on the candidate's card", async () => {
    const admin = await createAdmin();

    const shortlist = await getShortlist(admin, await publishJob(admin));

    expect(shortlist).toMatchObject([{ teacher: { isPoliceVetRenewalDue: true } }]);
  });
});

describe('an uploaded renewal', () => {
  it('leaves the old pass standing', async () => {
    await attachDocument(teacher, 'police_vet');

    const { checks } = await getProfile(teacher);

    expect(checks.filter(({ kind }) => kind === 'police_vet')).toMatchObject([
      { isReplacement: false, result: 'pass', checkedAt: '2024-02-04' },
      { isReplacement: true, result: 'pending' },
    ]);
  });

  it('leaves the user verified', async () => {
    await attachDocument(teacher, 'police_vet');

    expect(await getProfile(teacher)).toMatchObject({ status: 'verified' });
  });

  it('leads the Renewals queue even before it is due', async () => {
    const admin = await createAdmin({ policeVetDate: '2024-04-01' });

    await attachDocument(admin, 'police_vet');

    expect(await listPeople(verifier, { queue: 'renewals' })).toMatchObject([
      { id: admin.id, hasRenewalUpload: true },
      { id: teacher.id, hasRenewalUpload: false },
    ]);
  });
});

describe('a renewal that passes', () => {
  async function passRenewal() {
    const file = await attachDocument(teacher, 'police_vet');
    const review = await recordCheck(verifier, teacher, 'police_vet', { checkedAt: '2027-01-20' });
    return { file, review };
  }

  it('replaces the old police vet', async () => {
    const { file, review } = await passRenewal();

    expect(review.checks.filter(({ kind }) => kind === 'police_vet')).toMatchObject([
      { isReplacement: false, result: 'pass', fileId: file.id },
    ]);
  });

  it('is next due three years after its result', async () => {
    const { review } = await passRenewal();

    expect(review).toMatchObject({
      isPoliceVetRenewalDue: false,
      policeVetRenewalDate: '2030-01-20',
    });
  });

  it('notifies the user', async () => {
    await passRenewal();

    expect(await listNotificationKinds(teacher)).toEqual(['verification']);
  });

  it('clears the note that asked for it', async () => {
    await recordDecision(verifier, teacher, 'note', { note: 'Please upload a new police vet.' });

    const { review } = await passRenewal();

    expect(review.verifierNote).toBeNull();
  });

  it('keeps the note of a user who was suspended meanwhile', async () => {
    await attachDocument(teacher, 'police_vet');
    await recordDecision(verifier, teacher, 'suspend', { note: 'A complaint is open.' });

    const review = await recordCheck(verifier, teacher, 'police_vet');

    expect(review.verifierNote).toBe('A complaint is open.');
  });
});

describe('a renewal that fails', () => {
  async function failRenewal() {
    await attachDocument(teacher, 'police_vet');
    await recordCheck(verifier, teacher, 'police_vet', { result: 'fail' });
  }

  it('suspends the user with the reason', async () => {
    await failRenewal();

    expect(await getProfile(teacher)).toMatchObject({
      status: 'suspended',
      verifierNote: expect.stringContaining('police vetting'),
    });
  });

  it('prevents reinstatement', async () => {
    await failRenewal();

    const { body } = await sendDecision(verifier, teacher, 'reinstate');

    expect(body).toMatchObject({ statusCode: 409, code: 'checks_incomplete' });
  });
});

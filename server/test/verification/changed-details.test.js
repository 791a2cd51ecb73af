import { beforeEach, describe, expect, it } from 'vitest';

import { getShortlist, publishJob } from '../support/jobs.js';
import { getProfile, updateProfile } from '../support/onboarding.js';
import { createAdmin, createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import {
  listPeople,
  recordCheck,
  recordDecision,
  sendDecision,
  verifyUser,
} from '../support/verification.js';

setUpServer();

let verifier;

beforeEach(async () => {
  verifier = await createVerifier();
});

/** The verified details, in the shape of a profile update request. */
async function getDetails(user) {
  const { displayName, teacher, admin } = await getProfile(user);
  return { displayName, teacher, organisation: admin?.organisation };
}

describe.each([
  ['name', createTeacher, { displayName: 'Mere Ngata' }],
  ['qualification', createTeacher, { teacher: { qualified: false } }],
  ['registration number', createTeacher, { teacher: { registrationNo: '654321' } }],
  ['organisation name', createAdmin, { organisation: { name: 'Big Kōwhai' } }],
  ['licence number', createAdmin, { organisation: { licenceNo: '99001' } }],
])("a verified user's changed %s", (_detail, createUser, request) => {
  it('leaves the verified value in use', async () => {
    const user = await createUser();
    const verifiedDetails = await getDetails(user);

    await updateProfile(user, request);

    expect(await getDetails(user)).toEqual(verifiedDetails);
  });

  it('puts the user in the Changes queue', async () => {
    const user = await createUser();

    await updateProfile(user, request);

    expect(await listPeople(verifier, { queue: 'changes' })).toMatchObject([
      { id: user.id, status: 'verified' },
    ]);
  });

  it('takes effect on approval', async () => {
    const user = await createUser();
    await updateProfile(user, request);

    await verifyUser(verifier, user);

    expect(await getDetails(user)).toMatchObject(request);
  });
});

describe('a requested change', () => {
  it('is discarded by rejection, which leaves the user verified', async () => {
    const teacher = await createTeacher({ displayName: 'Mere Paki' });
    await updateProfile(teacher, { displayName: 'Mere Ngata' });

    await recordDecision(verifier, teacher, 'reject', { note: 'That is not the name on your ID.' });

    expect(await getProfile(teacher)).toMatchObject({
      status: 'verified',
      displayName: 'Mere Paki',
      pendingChanges: null,
    });
  });

  it('is withdrawn by sending the verified value', async () => {
    const teacher = await createTeacher({ displayName: 'Mere Paki' });
    await updateProfile(teacher, { displayName: 'Mere Ngata' });

    const { pendingChanges } = await updateProfile(teacher, { displayName: 'Mere Paki' });

    expect(pendingChanges).toBeNull();
  });

  it('is kept when another detail changes', async () => {
    const teacher = await createTeacher();
    await updateProfile(teacher, { displayName: 'Mere Ngata' });

    const { pendingChanges } = await updateProfile(teacher, { teacher: { qualified: false } });

    expect(pendingChanges).toEqual({ displayName: 'Mere Ngata', qualified: false });
  });
});

describe('a newly claimed qualification', () => {
  async function claimQualification() {
    const teacher = await createTeacher({ qualified: false });
    await updateProfile(teacher, { teacher: { qualified: true, registrationNo: '654321' } });
    return teacher;
  }

  it('does not yet match a job that requires one', async () => {
    await claimQualification();
    const admin = await createAdmin();

    const job = await publishJob(admin, { qualifiedRequired: true });

    expect(await getShortlist(admin, job)).toEqual([]);
  });

  it('cannot be approved before its registration passes', async () => {
    const teacher = await claimQualification();

    const { body } = await sendDecision(verifier, teacher, 'approve');

    expect(body).toMatchObject({ statusCode: 409, code: 'checks_incomplete' });
  });

  it('needs its registration checked again after the number changes', async () => {
    const teacher = await claimQualification();
    await recordCheck(verifier, teacher, 'registration');
    await updateProfile(teacher, { teacher: { registrationNo: '777777' } });

    const { body } = await sendDecision(verifier, teacher, 'approve');

    expect(body).toMatchObject({ statusCode: 409, code: 'checks_incomplete' });
  });

  it('does not suspend the teacher when its registration fails', async () => {
    const teacher = await claimQualification();

    const review = await recordCheck(verifier, teacher, 'registration', { result: 'fail' });

    expect(review.status).toBe('verified');
  });
});

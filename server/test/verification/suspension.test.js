import { describe, expect, it } from 'vitest';

import { buildJobRequest, getShortlist, publishJob } from '../support/jobs.js';
import { getProfile } from '../support/onboarding.js';
import { createAdmin, createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { recordDecision, sendDecision, suspendUser } from '../support/verification.js';

setUpServer();

// The effects on jobs and bookings, which deletion shares, are in privacy/deactivation.test.js.
describe('suspension', () => {
  it('shows the user the note', async () => {
    const teacher = await createTeacher();

    await suspendUser(teacher, 'Please call us.');

    expect(await getProfile(teacher)).toMatchObject({
      status: 'suspended',
      verifierNote: 'Please call us.',
    });
  });

  it('is refused without a note', async () => {
    const { body } = await sendDecision(
      await createVerifier(),
      await createTeacher(),
      'suspend',
      {},
    );

    expect(body).toMatchObject({ statusCode: 422, errors: [{ field: 'note' }] });
  });

  it('ends access to jobs', async () => {
    const teacher = await createTeacher();

    await suspendUser(teacher);

    expect((await teacher.api.get('/jobs')).status).toBe(403);
  });

  it('cannot be lifted by resubmitting', async () => {
    const teacher = await createTeacher({ status: 'suspended' });

    const { status } = await teacher.api.post('/me/resubmit');

    expect(status).toBe(403);
  });

  it('does not apply to a verifier', async () => {
    const verifier = await createVerifier();

    const { status } = await sendDecision(verifier, await createVerifier(), 'suspend', {
      note: 'No reason.',
    });

    expect(status).toBe(404);
  });
});

describe('reinstatement', () => {
  async function suspendAndReinstate(user) {
    await suspendUser(user);
    await recordDecision(await createVerifier(), user, 'reinstate');
  }

  it('verifies the user again, without the note', async () => {
    const teacher = await createTeacher();

    await suspendAndReinstate(teacher);

    expect(await getProfile(teacher)).toMatchObject({ status: 'verified', verifierNote: null });
  });

  it('returns a teacher to matching', async () => {
    const admin = await createAdmin();
    const teacher = await createTeacher();
    await suspendAndReinstate(teacher);

    const shortlist = await getShortlist(admin, await publishJob(admin));

    expect(shortlist).toMatchObject([{ teacherId: teacher.id }]);
  });

  it("lets an organisation's only admin publish again", async () => {
    const admin = await createAdmin();
    await suspendAndReinstate(admin);

    const { status } = await admin.api.post('/jobs').send(buildJobRequest());

    expect(status).toBe(201);
  });
});

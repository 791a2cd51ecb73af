import { describe, expect, it } from 'vitest';

import { buildOrganisationRequest, onboardAdmin, updateProfile } from '../support/onboarding.js';
import { createAdmin, createNewUser, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { passAllChecks, sendDecision, suspendUser } from '../support/verification.js';

setUpServer();

const LICENCE_TAKEN = { statusCode: 409, code: 'licence_taken' };

const createLicenceHolder = () =>
  createAdmin({ organisation: { type: 'ece', licenceNo: '45123' } });

async function sendRegistration(values) {
  const user = await createNewUser();
  return user.api.post('/organisations').send(await buildOrganisationRequest(user, values));
}

describe("a verified organisation's licence number", () => {
  it.each(['45123', '045 123', '45-123'])(
    'cannot be registered again as "%s"',
    async (licenceNo) => {
      await createLicenceHolder();

      const { body } = await sendRegistration({ type: 'ece', licenceNo });

      expect(body).toMatchObject(LICENCE_TAKEN);
    },
  );

  it('can be registered by an organisation of the other type', async () => {
    await createLicenceHolder();

    const { status } = await sendRegistration({ type: 'school', licenceNo: '45123' });

    expect(status).toBe(201);
  });

  it('cannot be requested as a change', async () => {
    await createLicenceHolder();
    const admin = await createAdmin();

    const { body } = await admin.api.patch('/me').send({ organisation: { licenceNo: '45123' } });

    expect(body).toMatchObject(LICENCE_TAKEN);
  });

  it('cannot be approved as a change that was requested earlier', async () => {
    const admin = await createAdmin();
    await updateProfile(admin, { organisation: { licenceNo: '45123' } });
    await createLicenceHolder();

    const { body } = await sendDecision(await createVerifier(), admin, 'approve');

    expect(body).toMatchObject(LICENCE_TAKEN);
  });

  it('prevents reinstating its previous holder', async () => {
    const previousHolder = await createLicenceHolder();
    await suspendUser(previousHolder);
    await createLicenceHolder();

    const { body } = await sendDecision(await createVerifier(), previousHolder, 'reinstate');

    expect(body).toMatchObject(LICENCE_TAKEN);
  });
});

describe("a pending organisation's licence number", () => {
  it('can be registered again', async () => {
    await onboardAdmin({ licenceNo: '45123' });

    const { status } = await sendRegistration({ licenceNo: '45123' });

    expect(status).toBe(201);
  });

  it('goes to only one of two registrations approved at once', async () => {
    const verifier = await createVerifier();
    const admins = [
      await onboardAdmin({ licenceNo: '45123' }),
      await onboardAdmin({ licenceNo: '45123' }),
    ];
    await Promise.all(admins.map((admin) => passAllChecks(verifier, admin)));

    const responses = await Promise.all(
      admins.map((admin) => sendDecision(verifier, admin, 'approve')),
    );

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([
      LICENCE_TAKEN,
    ]);
  });
});

import { describe, expect, it } from 'vitest';

import { Database } from '../../src/database/database.js';
import { createVerifier } from '../../src/users/create-verifier.js';
import { readBody } from '../support/api-client.js';
import { runCommand } from '../support/commands.js';
import { bookTeacher, publishJob } from '../support/jobs.js';
import {
  buildOrganisationRequest,
  buildTeacherRequest,
  getProfile,
  signInByEmail,
  updateProfile,
} from '../support/onboarding.js';
import { createNewUser, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { verifyUser } from '../support/verification.js';

setUpServer();

const EMAIL = 'sam@example.com';

const grantVerifierRole = (email) =>
  createVerifier(server.app.get(Database), email, server.clock.getCurrentTime());

describe('the verifier:create command', () => {
  it('creates a verifier who can sign in', async () => {
    await runCommand('create-verifier', ' Sam@Example.com ');

    expect(await signInByEmail(EMAIL)).toMatchObject({ role: 'verifier', status: 'verified' });
  });

  it('exits with its usage when the email is missing', async () => {
    await expect(runCommand('create-verifier')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage: npm run verifier:create -- EMAIL'),
    });
  });
});

describe('createVerifier', () => {
  it('promotes a user who has signed in without choosing a role', async () => {
    const user = await createNewUser();

    await grantVerifierRole(user.email);

    expect(await getProfile(user)).toMatchObject({ role: 'verifier' });
  });

  it('leaves an existing verifier unchanged', async () => {
    await grantVerifierRole(EMAIL);
    const verifier = await signInByEmail(EMAIL);
    const profile = await updateProfile(verifier, { displayName: 'Sam Tuala' });

    await grantVerifierRole(EMAIL);

    expect(await getProfile(verifier)).toEqual(profile);
  });

  it("refuses a teacher's email", async () => {
    const teacher = await createTeacher();

    await expect(grantVerifierRole(teacher.email)).rejects.toThrow('already has role=teacher');
  });

  it('refuses a malformed email', () => {
    expect(() => grantVerifierRole('sam')).toThrow('"sam" is not an email address');
  });

  it('is all that an empty database needs to reach a booking', async () => {
    await grantVerifierRole(EMAIL);
    const verifier = await signInByEmail(EMAIL);
    const teacher = await signInByEmail('mere@example.com');
    const admin = await signInByEmail('jo@example.com');
    await readBody(teacher.api.post('/teachers').send(await buildTeacherRequest(teacher)));
    await readBody(admin.api.post('/organisations').send(await buildOrganisationRequest(admin)));
    await verifyUser(verifier, teacher);
    await verifyUser(verifier, admin);

    const application = await bookTeacher(admin, await publishJob(admin), teacher);

    expect(application.state).toBe('confirmed');
  });
});

import { describe, expect, it } from 'vitest';

import { uploadFile } from '../support/files.js';
import { getProfile, onboardAdmin, updateProfile } from '../support/onboarding.js';
import { createAdmin, createColleague, createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { suspendUser } from '../support/verification.js';

setUpServer();

describe('editing a profile', () => {
  it.each([
    { phone: '+64211234567' },
    { notifyPush: false, notifyEmail: false },
    { teacher: { radiusKm: 25 } },
    { teacher: { availableDays: [2, 4] } },
    { teacher: { sectors: ['primary'] } },
  ])("applies a verified teacher's %j at once", async (request) => {
    const teacher = await createTeacher();

    const profile = await updateProfile(teacher, request);

    expect(profile).toMatchObject({ ...request, pendingChanges: null });
  });

  it.each([{ address: '3 Rata Road' }, { arrivalInstructions: 'Use the side gate.' }])(
    "applies a verified organisation's %j at once",
    async (organisation) => {
      const admin = await createAdmin();

      const profile = await updateProfile(admin, { organisation });

      expect(profile).toMatchObject({ admin: { organisation }, pendingChanges: null });
    },
  );

  it("applies a pending user's name at once", async () => {
    const teacher = await createTeacher({ status: 'pending' });

    const profile = await updateProfile(teacher, { displayName: 'Mere Ngata' });

    expect(profile).toMatchObject({ displayName: 'Mere Ngata', pendingChanges: null });
  });

  it("applies a pending organisation's name at once", async () => {
    const admin = await onboardAdmin();

    const profile = await updateProfile(admin, { organisation: { name: 'Renamed' } });

    expect(profile.admin.organisation.name).toBe('Renamed');
  });

  it("applies a verifier's name at once", async () => {
    const verifier = await createVerifier();

    const profile = await updateProfile(verifier, { displayName: 'Sam Tuala' });

    expect(profile).toMatchObject({ displayName: 'Sam Tuala', pendingChanges: null });
  });

  it('updates the locality with the home point', async () => {
    const teacher = await createTeacher();

    const profile = await updateProfile(teacher, {
      teacher: { homePoint: { lat: -45.1, lng: 170.97 } },
    });

    expect(profile.teacher).toMatchObject({ localityName: 'Oamaru', region: 'Otago' });
  });

  it.each([{ status: 'verified' }, { role: 'verifier' }])('refuses %j', async (request) => {
    const teacher = await createTeacher({ status: 'pending' });

    const { status } = await teacher.api.patch('/me').send(request);

    expect(status).toBe(422);
  });

  it("refuses to replace a verified user's ID", async () => {
    const teacher = await createTeacher();
    const file = await uploadFile(teacher);

    const { status } = await teacher.api.put('/me/documents/id').send({ fileId: file.id });

    expect(status).toBe(403);
  });
});

describe('a pending colleague of a verified organisation', () => {
  async function createPendingColleague(organisation) {
    return createColleague(await createAdmin({ organisation }), { status: 'pending' });
  }

  it('cannot edit the organisation', async () => {
    const colleague = await createPendingColleague();

    const { status } = await colleague.api.patch('/me').send({ organisation: { name: 'Renamed' } });

    expect(status).toBe(403);
  });

  it('cannot edit the organisation while its only approved admin is suspended', async () => {
    const admin = await createAdmin();
    const colleague = await createColleague(admin, { status: 'pending' });
    await suspendUser(admin);

    const { status } = await colleague.api.patch('/me').send({ organisation: { name: 'Renamed' } });

    expect(status).toBe(403);
  });

  it('does not receive the arrival instructions', async () => {
    const colleague = await createPendingColleague({ arrivalInstructions: 'Door code 4821' });

    const { admin } = await getProfile(colleague);

    expect(admin.organisation.arrivalInstructions).toBe('');
  });
});

import { describe, expect, it } from 'vitest';

import { buildJobRequest } from '../support/jobs.js';
import {
  buildOrganisationRequest,
  buildTeacherRequest,
  onboardAdmin,
  onboardTeacher,
  uploadDocuments,
} from '../support/onboarding.js';
import { createNewUser, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { START_TIME } from '../support/test-server.js';
import { getReview } from '../support/verification.js';

setUpServer();

const SYDNEY = { lat: -33.87, lng: 151.21 };

describe('a teacher who joins', () => {
  it('is pending', async () => {
    expect(await onboardTeacher()).toMatchObject({ role: 'teacher', status: 'pending' });
  });

  it('cannot list jobs', async () => {
    const teacher = await onboardTeacher();

    const { status } = await teacher.api.get('/jobs');

    expect(status).toBe(403);
  });

  it.each([
    [true, ['id', 'police_vet', 'registration']],
    [false, ['id', 'police_vet']],
  ])('with qualified=%s needs the checks %j', async (qualified, expectedKinds) => {
    const { checks } = await onboardTeacher({ qualified });

    expect(checks.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  it('has the time of her vetting consent recorded', async () => {
    const teacher = await onboardTeacher();

    const { vettingConsentAt } = await getReview(await createVerifier(), teacher);

    expect(new Date(vettingConsentAt)).toEqual(new Date(START_TIME));
  });

  it('is given the locality nearest her home point', async () => {
    const { teacher } = await onboardTeacher({ homePoint: { lat: -45.1, lng: 170.97 } });

    expect(teacher).toMatchObject({ localityName: 'Oamaru', region: 'Otago' });
  });

  it('may leave the police vet for later', async () => {
    const user = await createNewUser();
    const request = await buildTeacherRequest(user, {
      documents: await uploadDocuments(user, ['id']),
    });

    const { status } = await user.api.post('/teachers').send(request);

    expect(status).toBe(201);
  });

  it.each([
    ['021 123 4567', '+64211234567'],
    ['+64 21 1234567', '+64211234567'],
    ['+64 (0)21 123-4567', '+64211234567'],
    ['0064 21 123 4567', '+64211234567'],
    [' 021.123.4567 ', '+64211234567'],
    ['(09) 555-0123', '+6495550123'],
    ['0800 123 456', '+64800123456'],
  ])('has the phone "%s" stored as %s', async (typedPhone, expectedPhone) => {
    const { phone } = await onboardTeacher({ phone: typedPhone });

    expect(phone).toBe(expectedPhone);
  });

  it.each(['Mānia Te Ākau', "Siobhán O'Brien-Fa’alogo", 'Sione ʻUlufonua', '陈美玲', 'प्रिया नायर'])(
    'keeps the name %s',
    async (name) => {
      const { displayName } = await onboardTeacher({ displayName: name });

      expect(displayName).toBe(name);
    },
  );

  it('has the spacing and combining macrons of her name normalised', async () => {
    const { displayName } = await onboardTeacher({ displayName: '  Ma\u0304nia   Paki\n' });

    expect(displayName).toBe('Mānia Paki');
  });

  it.each([
    ['vettingConsent', false],
    ['documents', []],
    ['registrationNo', ' '],
    ['displayName', ' - '],
    ['phone', '123 4567'],
    ['sectors', []],
    ['radiusKm', 4],
    ['radiusKm', 51],
    ['homePoint', SYDNEY],
  ])('is refused with %s=%j', async (field, value) => {
    const user = await createNewUser();
    const request = await buildTeacherRequest(user, { [field]: value });

    const { body } = await user.api.post('/teachers').send(request);

    expect(body).toMatchObject({ statusCode: 422, errors: [{ field }] });
  });

  it('cannot choose her own role or status', async () => {
    const teacher = await onboardTeacher({ role: 'verifier', status: 'verified' });

    expect(teacher).toMatchObject({ role: 'teacher', status: 'pending' });
  });

  it('cannot also register an organisation', async () => {
    const teacher = await onboardTeacher();
    const request = await buildOrganisationRequest(teacher);

    const { body } = await teacher.api.post('/organisations').send(request);

    expect(body).toMatchObject({ statusCode: 409, code: 'already_onboarded' });
  });
});

describe('a provider who joins', () => {
  it('is pending with her organisation', async () => {
    expect(await onboardAdmin()).toMatchObject({
      role: 'provider_admin',
      status: 'pending',
      admin: { organisation: { status: 'pending' } },
    });
  });

  it('needs an ID check and a police vet', async () => {
    const { checks } = await onboardAdmin();

    expect(checks.map(({ kind }) => kind)).toEqual(['id', 'police_vet']);
  });

  it('cannot publish a job', async () => {
    const admin = await onboardAdmin();

    const { status } = await admin.api.post('/jobs').send(buildJobRequest());

    expect(status).toBe(403);
  });

  it('is in Pacific/Chatham on the Chatham Islands', async () => {
    const { timeZone } = await onboardAdmin({ point: { lat: -43.95, lng: -176.56 } });

    expect(timeZone).toBe('Pacific/Chatham');
  });

  it.each([
    ['vettingConsent', false],
    ['documents', []],
    ['licenceNo', ' '],
    ['point', SYDNEY],
  ])('is refused with %s=%j', async (field, value) => {
    const user = await createNewUser();
    const request = await buildOrganisationRequest(user, { [field]: value });

    const { body } = await user.api.post('/organisations').send(request);

    expect(body).toMatchObject({ statusCode: 422, errors: [{ field }] });
  });
});

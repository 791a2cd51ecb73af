/** A user who has signed in and not yet chosen a role. */
export const createUser = (overrides) => ({
  id: '00000000-0000-4000-8000-000000000001',
  authId: '00000000-0000-4000-8000-000000000010',
  email: 'mere@example.com',
  role: null,
  status: 'pending',
  displayName: null,
  phone: null,
  timeZone: 'Pacific/Auckland',
  verifierNote: null,
  notifyPush: true,
  notifyEmail: true,
  notifyNewJobEmail: true,
  createdAt: '2027-02-01T20:00:00.000Z',
  submittedAt: null,
  teacher: null,
  admin: null,
  checks: [],
  policeVetRenewalDate: null,
  isPoliceVetRenewalDue: false,
  pendingChanges: null,
  teamInvitations: [],
  ...overrides,
});

export const createTeacher = ({ teacher, ...overrides } = {}) =>
  createUser({
    id: '00000000-0000-4000-8000-000000000002',
    role: 'teacher',
    status: 'verified',
    displayName: 'Mere Parata',
    phone: '+64211234567',
    teacher: {
      photoId: null,
      qualified: true,
      registrationNo: '123456',
      sectors: ['ece', 'primary'],
      homePoint: { lat: -36.85, lng: 174.74 },
      localityName: 'Ponsonby',
      region: 'Auckland',
      radiusKm: 15,
      availableDays: [1, 2, 3, 4, 5],
      ...teacher,
    },
    ...overrides,
  });

export const createProviderAdmin = ({ organisation, ...overrides } = {}) =>
  createUser({
    id: '00000000-0000-4000-8000-000000000003',
    email: 'aroha@example.com',
    role: 'provider_admin',
    status: 'verified',
    displayName: 'Aroha Ngata',
    phone: '+6495550123',
    admin: {
      jobTitle: 'Centre manager',
      canEditOrganisation: true,
      isLastVerifiedAdmin: false,
      organisation: {
        id: '00000000-0000-4000-8000-000000000100',
        name: 'Little Kōwhai Early Learning',
        type: 'ece',
        licenceNo: '45678',
        address: '12 Williamson Avenue, Grey Lynn',
        point: { lat: -36.86, lng: 174.74 },
        localityName: 'Grey Lynn',
        region: 'Auckland',
        status: 'verified',
        arrivalInstructions: '',
        ...organisation,
      },
    },
    ...overrides,
  });

export const createVerifier = (overrides) =>
  createUser({
    id: '00000000-0000-4000-8000-000000000004',
    email: 'sam@example.com',
    role: 'verifier',
    status: 'verified',
    displayName: 'Sam Tuala',
    ...overrides,
  });

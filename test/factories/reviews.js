import { createProviderAdmin, createTeacher } from './users';

const FILES_BY_KIND = {
  id: { id: 'id-file', name: 'passport.jpg', contentType: 'image/jpeg' },
  police_vet: { id: 'police-vet-file', name: 'vetting-result.pdf', contentType: 'application/pdf' },
  registration: null,
};

export const createReviewCheck = (kind, { file = FILES_BY_KIND[kind], ...overrides } = {}) => ({
  id: `${kind}-check`,
  kind,
  result: 'pending',
  isReplacement: false,
  fileId: file?.id ?? null,
  file,
  vetReference: null,
  checkedAt: null,
  ...overrides,
});

export const createPassedChecks = () =>
  ['id', 'police_vet'].map((kind) =>
    createReviewCheck(kind, { result: 'pass', checkedAt: '2026-08-12' }),
  );

/** A pending teacher whose checks have all passed. */
export const createReview = (overrides) => ({
  ...createTeacher({ status: 'pending', displayName: 'Mere Paki' }),
  revision: 7,
  isResubmitted: false,
  vettingConsentAt: '2027-02-01T20:00:00.000Z',
  checks: createPassedChecks(),
  policeVetRenewalDate: '2029-08-12',
  unpassedCheckKinds: [],
  actions: ['approve', 'reject'],
  ...overrides,
});

export const createVerifiedReview = (overrides) =>
  createReview({ status: 'verified', actions: ['suspend'], ...overrides });

/** The overrides that make a review an admin's. */
export const createAdminFields = (adminOverrides) => ({
  role: 'provider_admin',
  teacher: null,
  admin: { ...createProviderAdmin().admin, ...adminOverrides },
});

export const createPerson = (overrides) => ({
  id: 'person-1',
  email: 'mere@example.com',
  displayName: 'Mere Paki',
  role: 'teacher',
  status: 'pending',
  qualified: true,
  organisationName: null,
  submittedAt: '2027-02-04T01:15:00+13:00',
  isResubmitted: false,
  checkCount: 3,
  passedCheckCount: 0,
  policeVetRenewalDate: null,
  hasRenewalUpload: false,
  ...overrides,
});

export const createUploadedFile = (overrides) => ({
  id: '00000000-0000-4000-8000-000000000900',
  name: 'passport.pdf',
  contentType: 'application/pdf',
  ...overrides,
});

export const createOwnCheck = ({
  kind = 'id',
  file = createUploadedFile(),
  ...overrides
} = {}) => ({
  id: `check-${kind}`,
  kind,
  result: 'pending',
  isReplacement: false,
  fileId: file && file.id,
  file,
  uploadedAt: file && '2027-02-01T20:00:00.000Z',
  vetReference: null,
  checkedAt: null,
  ...overrides,
});

export const createLocality = (overrides) => ({
  name: 'Ponsonby',
  area: null,
  region: 'Auckland',
  point: { lat: -36.847, lng: 174.744 },
  match: 'name',
  ...overrides,
});

// Invented people and providers, around real suburbs.

const createSuburb = (localityName, lat, lng, region = 'Auckland') => ({
  localityName,
  lat,
  lng,
  region,
});

const SUBURBS = {
  ponsonby: createSuburb('Ponsonby', -36.851, 174.743),
  greyLynn: createSuburb('Grey Lynn', -36.86, 174.736),
  westmere: createSuburb('Westmere', -36.856, 174.717),
  mountEden: createSuburb('Mount Eden', -36.882, 174.758),
  kingsland: createSuburb('Kingsland', -36.873, 174.742),
  mountAlbert: createSuburb('Mount Albert', -36.886, 174.717),
  pointChevalier: createSuburb('Point Chevalier', -36.863, 174.707),
  epsom: createSuburb('Epsom', -36.89, 174.773),
  onehunga: createSuburb('Onehunga', -36.921, 174.785),
  avondale: createSuburb('Avondale', -36.896, 174.693),
  remuera: createSuburb('Remuera', -36.877, 174.803),
  takapuna: createSuburb('Takapuna', -36.79, 174.77),
  newtown: createSuburb('Newtown', -41.312, 174.779, 'Wellington'),
  karori: createSuburb('Karori', -41.284, 174.737, 'Wellington'),
  riccarton: createSuburb('Riccarton', -43.529, 172.598, 'Canterbury'),
  stAlbans: createSuburb('St Albans', -43.508, 172.633, 'Canterbury'),
};

const createEmail = (displayName) =>
  `${displayName
    .normalize('NFD')
    .replace(/[^A-Za-z ]/g, '')
    .replaceAll(' ', '.')
    .toLowerCase()}@example.com`;

const createPerson = (displayName, index) => ({
  displayName,
  email: createEmail(displayName),
  phone: `+6421555${String(100 + index).padStart(4, '0')}`,
});

export const PROVIDERS = [
  [
    'Little Kōwhai Early Learning',
    'ece',
    SUBURBS.greyLynn,
    '14 Kōwhai Lane',
    'Hana Walker',
    'Centre manager',
  ],
  [
    'Harbour View School',
    'school',
    SUBURBS.westmere,
    '2 Lookout Road',
    'Grant Ellis',
    'Deputy principal',
  ],
  [
    'Pōhutukawa Kindergarten',
    'ece',
    SUBURBS.mountEden,
    '31 Crater Rise',
    'Sela Taufa',
    'Head teacher',
  ],
  [
    'Tūī Street Preschool',
    'ece',
    SUBURBS.kingsland,
    '8 Tūī Street',
    'Ruth Adams',
    'Centre manager',
  ],
  [
    'Southerly Hill College',
    'school',
    SUBURBS.newtown,
    '90 Southerly Terrace',
    'Wiremu Kereama',
    'Relief coordinator',
  ],
  ['Willow Bend Early Learning', 'ece', SUBURBS.riccarton, '5 Willow Bend', 'Claire Dunn', 'Owner'],
].map(([name, type, suburb, street, adminName, jobTitle], index) => ({
  organisation: {
    name,
    type,
    licenceNo: String(99001 + index),
    address: `${street}, ${suburb.localityName}`,
    arrivalInstructions: 'Sign in at the office ten minutes early, and bring your photo ID.',
    ...suburb,
  },
  admin: { ...createPerson(adminName, 100 + index), jobTitle },
}));

const TEACHER_NAMES =
  `Mere Paki, Sione Fonua, Anna Liu, Priya Nair, Tom Walsh, Aroha Ngata, Lucy O’Brien,
  Tāne Wikaira, Grace Kim, Ben Carter, Moana Leota, Sophie Reid, Arjun Patel, Kiri Hēnare, Emma Scott,
  Jack Morrison, Mele Vaka, Hannah Wood, Wei Zhang, Rāwiri Tait, Olivia King, Maria Santos, Noah Bell,
  Ngaire Pōmare, Isla Grant, Fatima Hassan, Liam Murphy, Tia Samuels, Chloe Young, Hemi Parata,
  Yuki Tanaka, Zoe Fraser, Sam Hughes, Losa Tuala, Megan Price, Nikau Rangi, Amy Lawson, Dev Sharma,
  Ruby Cole, Finn McKay`.split(/,\s+/);

const SECTOR_SETS = [
  ['ece', 'primary'],
  ['ece', 'primary'],
  ['ece'],
  ['ece'],
  ['primary', 'secondary'],
];
const DAY_SETS = [
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6, 7],
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6, 7],
  [1, 2, 3, 4, 5],
  [2, 3, 4, 5],
  [1, 3, 5],
];
const RADII_KM = [15, 20, 10, 25, 15, 30];
const getCyclicItem = (items, index) => items[index % items.length];

export const TEACHERS = TEACHER_NAMES.map((displayName, index) => {
  const qualified = index % 4 !== 3;
  return {
    ...createPerson(displayName, index),
    ...getCyclicItem(Object.values(SUBURBS), index * 5),
    qualified,
    registrationNo: qualified ? String(990100 + index) : null,
    sectors: getCyclicItem(SECTOR_SETS, index),
    availableDays: getCyclicItem(DAY_SETS, index),
    radiusKm: getCyclicItem(RADII_KM, index),
  };
});

export const VERIFIER = createPerson('Kate Rewi', 200);

export const APPLICANTS = [
  {
    ...createPerson('Leilani Tui', 201),
    suburb: SUBURBS.onehunga,
    waitingHours: 52,
    qualified: false,
  },
  {
    ...createPerson('Ravi Kumar', 202),
    suburb: SUBURBS.epsom,
    waitingHours: 26,
    qualified: true,
    registrationNo: '990201',
  },
  {
    ...createPerson('Ella Chen', 203),
    suburb: SUBURBS.takapuna,
    waitingHours: 3,
    qualified: true,
    registrationNo: '990202',
  },
];

const describeAccount = ({ email, displayName }, role, description) => ({
  email,
  name: displayName,
  role,
  description,
});

export const DEMO_ACCOUNTS = [
  describeAccount(PROVIDERS[0].admin, 'provider_admin', PROVIDERS[0].organisation.name),
  describeAccount(PROVIDERS[1].admin, 'provider_admin', PROVIDERS[1].organisation.name),
  describeAccount(TEACHERS[0], 'teacher', `Teacher in ${TEACHERS[0].localityName}`),
  describeAccount(TEACHERS[1], 'teacher', `Teacher in ${TEACHERS[1].localityName}`),
  describeAccount(APPLICANTS[0], 'teacher', 'Teacher waiting to be verified'),
  describeAccount(VERIFIER, 'verifier', 'Verifier'),
];

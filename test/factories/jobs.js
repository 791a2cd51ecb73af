import { createProviderAdmin, createTeacher } from './users';

const JOB_ID = '00000000-0000-4000-8000-000000000200';

/** `workDate` must fall in New Zealand daylight time. */
export const createShift = (workDate, { dailyStart = '07:30', dailyEnd = '15:30' } = {}) => ({
  workDate,
  startsAt: new Date(`${workDate}T${dailyStart}:00+13:00`).toISOString(),
  endsAt: new Date(`${workDate}T${dailyEnd}:00+13:00`).toISOString(),
});

export const createApplication = (overrides) => ({
  id: '00000000-0000-4000-8000-000000000300',
  jobId: JOB_ID,
  teacherId: createTeacher().id,
  origin: 'invite',
  state: 'invited',
  withdrawalCause: null,
  reason: null,
  updatedAt: '2027-02-03T17:12:00.000Z',
  ...overrides,
});

export const createTeacherSummary = (overrides) => ({
  id: createTeacher().id,
  displayName: 'Mere Parata',
  isDeleted: false,
  photoId: null,
  qualified: true,
  policeVetDate: '2026-08-12',
  isPoliceVetRenewalDue: false,
  priorJobCount: 0,
  preference: null,
  ...overrides,
});

/** The date range, `isActive` and `openShifts` follow from `workDates` and `state`. */
export const createJob = ({
  workDates = ['2027-02-04'],
  dailyStart = '07:30',
  dailyEnd = '15:30',
  state = 'open',
  organisation,
  ...overrides
} = {}) => {
  const author = createProviderAdmin();
  const { id: organisationId, name, type, localityName, region } = author.admin.organisation;
  const shifts = workDates.map((workDate) => createShift(workDate, { dailyStart, dailyEnd }));

  return {
    id: JOB_ID,
    organisationId,
    createdBy: author.id,
    startDate: workDates[0],
    endDate: workDates.at(-1),
    workDates,
    dailyStart,
    dailyEnd,
    timeZone: 'Pacific/Auckland',
    sector: 'ece',
    ageGroup: 'Under 2s',
    qualifiedRequired: false,
    notes: '',
    autoConfirm: false,
    hourlyRateCents: null,
    state,
    isActive: ['open', 'filled'].includes(state),
    filledBy: null,
    createdAt: '2027-02-03T17:10:00.000Z',
    organisation: { name, type, localityName, region, ...organisation },
    openShifts: state === 'open' ? shifts : [],
    answeredCount: 0,
    unansweredCount: 0,
    teacherView: null,
    adminView: null,
    ...overrides,
  };
};

export const createTeacherJob = ({ teacherView, ...overrides } = {}) =>
  createJob({
    teacherView: {
      distanceKm: 1.2,
      application: null,
      unavailableReason: null,
      canWithdraw: false,
      shifts: [],
      contact: null,
      ...teacherView,
    },
    ...overrides,
  });

export const createAdminJob = ({ adminView, ...overrides } = {}) =>
  createJob({
    adminView: {
      invitedCount: 0,
      applicantCount: 0,
      notifiedCount: 0,
      nextApplicant: null,
      bookings: [],
      openedAt: '2027-02-03T17:10:00.000Z',
      filledAt: null,
      canComplete: false,
      ...adminView,
    },
    ...overrides,
  });

/** A job that the teacher is confirmed for, with all of its shifts. */
export const createBookedJob = ({ teacherView, state = 'filled', ...overrides } = {}) => {
  const isActive = state === 'filled';

  return createTeacherJob({
    state,
    filledBy: createTeacher().id,
    teacherView: {
      application: createApplication({ state: 'confirmed' }),
      unavailableReason: isActive ? 'job_filled' : 'job_ended',
      canWithdraw: isActive,
      shifts: createJob(overrides).openShifts,
      contact: {
        name: 'Aroha Ngata',
        phone: '+6495550123',
        address: '12 Williamson Avenue, Grey Lynn',
        arrivalInstructions: 'Sign in at the office.',
      },
      ...teacherView,
    },
    ...overrides,
  });
};

export const createAvailability = (overrides) => ({
  today: '2027-02-04',
  lastEditableDate: '2029-02-04',
  availableDays: [1, 2, 3, 4, 5],
  overrides: [],
  bookedDates: [],
  ...overrides,
});

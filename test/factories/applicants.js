import { createApplication, createJob, createShift, createTeacherSummary } from './jobs';

export const createApplicant = ({ teacher: teacherOverrides, ...overrides } = {}) => {
  const teacher = createTeacherSummary(teacherOverrides);

  return createApplication({ teacherId: teacher.id, state: 'accepted', teacher, ...overrides });
};

export const createAdminBooking = (overrides) =>
  createApplicant({
    state: 'confirmed',
    phone: '+64211234567',
    shifts: [createShift('2027-02-04')],
    ...overrides,
  });

export const createShortlistEntry = ({ teacher: teacherOverrides, ...overrides } = {}) => {
  const teacher = createTeacherSummary(teacherOverrides);

  return {
    jobId: createJob().id,
    teacherId: teacher.id,
    rank: 1,
    score: 64,
    scoreParts: [
      { kind: 'distance', points: 24, maxPoints: 40 },
      { kind: 'availability', points: 30, maxPoints: 30 },
      { kind: 'priorWork', points: 0, maxPoints: 20 },
      { kind: 'qualification', points: 10, maxPoints: 10 },
    ],
    distanceKm: 4,
    teacher,
    application: null,
    ...overrides,
  };
};

export const createShortlist = (items, overrides) => ({
  items,
  nextCursor: null,
  favourites: [],
  matchCount: items.length,
  ...overrides,
});

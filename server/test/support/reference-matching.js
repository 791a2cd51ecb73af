// The matching rules in plain JavaScript. It shares no code with the SQL that it is compared to.

const EARTH_RADIUS_METRES = 6_371_000;

const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance, to the nearest metre. */
function computeDistanceMetres(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine)));
}

/** A single division of integers, so that equal scores are equal as floating-point numbers too. */
function computeScore({ radiusKm, qualified }, distanceMetres, hasPriorWork) {
  const radiusMetres = radiusKm * 1000;
  const fixedPoints = 30 + (hasPriorWork ? 20 : 0) + (qualified ? 10 : 0);
  return (40 * (radiusMetres - distanceMetres) + fixedPoints * radiusMetres) / radiusMetres;
}

export const isOverlapping = (left, right) =>
  left.startsAt < right.endsAt && right.startsAt < left.endsAt;

const compareMatches = (left, right) =>
  right.score - left.score ||
  left.distanceKm - right.distanceKm ||
  (left.teacherId < right.teacherId ? -1 : 1);

function createAvailabilityPredicate(shifts, overrides) {
  const workDays = shifts.map(({ workDate }) => ({
    weekday: new Date(workDate).getUTCDay() || 7,
    overridesByTeacherId: new Map(
      overrides
        .filter(({ date }) => date === workDate)
        .map(({ teacherId, available }) => [teacherId, available]),
    ),
  }));
  return ({ userId, availableDays }) =>
    workDays.every(
      ({ weekday, overridesByTeacherId }) =>
        overridesByTeacherId.get(userId) ?? availableDays.includes(weekday),
    );
}

/**
 * Returns `{teacherId, score, distanceKm}` for every eligible teacher, best first.
 *
 * `teachers` are rows of teacher_profiles, and `job.shifts` are the job's open shifts. `blockedIds`
 * and `priorWorkIds` are the teachers whom the job's organisation has blocked and has employed.
 */
export function matchTeachers({ job, teachers, overrides, bookings, blockedIds, priorWorkIds }) {
  const bookedIds = bookings
    .filter((booking) => job.shifts.some((shift) => isOverlapping(booking, shift)))
    .map(({ teacherId }) => teacherId);
  const excludedIdSet = new Set([...blockedIds, ...bookedIds]);
  const priorWorkIdSet = new Set(priorWorkIds);

  return teachers
    .filter(
      (teacher) =>
        teacher.isVerified &&
        teacher.sectors.includes(job.sector) &&
        (teacher.qualified || !job.qualifiedRequired) &&
        !excludedIdSet.has(teacher.userId),
    )
    .filter(createAvailabilityPredicate(job.shifts, overrides))
    .map((teacher) => ({ teacher, distanceMetres: computeDistanceMetres(teacher, job.point) }))
    .filter(({ teacher, distanceMetres }) => distanceMetres <= teacher.radiusKm * 1000)
    .map(({ teacher, distanceMetres }) => ({
      teacherId: teacher.userId,
      score: computeScore(teacher, distanceMetres, priorWorkIdSet.has(teacher.userId)),
      distanceKm: distanceMetres / 1000,
    }))
    .sort(compareMatches);
}

import { compareAsc } from 'date-fns/compareAsc';
import { isAfter } from 'date-fns/isAfter';

import { getZonedTime } from '../../common/utils/dates';

/**
 * The dates and hours of `shifts`, or of the whole job when `shifts` is empty. A lone shift has its
 * own times, which differ from the job's when a withdrawal split it.
 */
export const getSchedule = (job, shifts) => {
  const isSingleShift = shifts.length === 1;

  return {
    workDates:
      shifts.length > 0 ? [...new Set(shifts.map(({ workDate }) => workDate))] : job.workDates,
    dailyStart: isSingleShift ? getZonedTime(shifts[0].startsAt, job.timeZone) : job.dailyStart,
    dailyEnd: isSingleShift ? getZonedTime(shifts[0].endsAt, job.timeZone) : job.dailyEnd,
  };
};

/** The teacher's booked shifts that end after `currentTime`. */
export const getUnfinishedShifts = (job, currentTime) =>
  job.teacherView.shifts.filter(({ endsAt }) => isAfter(endsAt, currentTime));

/** Orders `jobs` by the first of `getShifts(job)`, omitting each job that has none. */
export const sortByFirstShift = (jobs, getShifts) =>
  jobs
    .filter((job) => getShifts(job).length > 0)
    .sort((left, right) => compareAsc(getShifts(left)[0].startsAt, getShifts(right)[0].startsAt));

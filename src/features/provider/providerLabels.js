import { formatDateList, formatDateWithYear } from '../../common/utils/formatters';
import i18n from '../../i18n';
import { formatRate, formatRequirements, formatShiftHours, joinDetails } from '../jobs/jobLabels';

const JOB_STATUS_TONES = {
  open: 'accent',
  reopened: 'warning',
  filled: 'success',
  ended: 'warning',
  notFilled: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

const APPLICATION_BADGES = {
  invited: { tone: 'warning', icon: 'mail' },
  applied: { tone: 'accent', icon: 'hand-left' },
  accepted: { tone: 'success', icon: 'checkmark' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
};

/** Refines the job's `state` into a key of `JOB_STATUS_TONES`. */
export const getJobStatus = ({ state, isActive, createdAt, adminView }) => {
  if (state === 'cancelled') return state;
  if (isActive) return state === 'open' && adminView.openedAt > createdAt ? 'reopened' : state;
  if (adminView.bookings.length === 0) return 'notFilled';

  return state === 'completed' ? state : 'ended';
};

/** Returns `Badge` props. */
export const getJobStatusBadge = (status) => ({
  tone: JOB_STATUS_TONES[status],
  label: i18n.t(`provider.statuses.${status}`),
});

/** Returns `Badge` props. */
export const getApplicationBadge = (state) => ({
  ...APPLICATION_BADGES[state],
  label: i18n.t(`manageJob.applicationStates.${state}`),
});

/** "Early childhood · Qualified", with any hourly rate on a second line. */
export const formatRoleDetails = (job) =>
  [formatRequirements(job), formatRate(job.hourlyRateCents)].filter(Boolean).join('\n');

/** "Police vetted 12 Aug 2026" */
export const formatPoliceVet = ({ policeVetDate }) =>
  policeVetDate &&
  i18n.t('provider.teacher.policeVetDate', { date: formatDateWithYear(policeVetDate) });

/** "Thu 4 and Fri 5 Feb · 16 hours" */
export const formatShifts = (shifts) => {
  const workDates = [...new Set(shifts.map(({ workDate }) => workDate))];

  return joinDetails(formatDateList(workDates), formatShiftHours(shifts));
};

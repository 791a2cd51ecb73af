import { daysInWeek } from 'date-fns/constants';

import { getDayDifference, getWeekday, getZonedTime } from '../../common/utils/dates';
import { formatDate } from '../../common/utils/formatters';
import i18n from '../../i18n';
import { formatLocality } from '../account/profileLabels';

const getDayPeriod = (time) => {
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
};

/** "Mōrena, Mere" */
export const formatGreeting = ({ displayName, timeZone }, currentTime) =>
  i18n.t(`teacher.greetings.${getDayPeriod(getZonedTime(currentTime, timeZone))}`, {
    name: displayName.split(' ')[0],
  });

/** "February 2027" */
export const formatMonth = (date) => formatDate(date, { pattern: 'MMMM yyyy' });

/** `date` precedes `today` only in a list that was cached on an earlier day. */
export const formatJobSection = (date, today) => {
  if (date === today) return i18n.t('common.dates.today');
  return i18n.t(date > today ? 'teacher.jobs.comingUp' : 'teacher.jobs.earlier');
};

/** "Today", "This week", "Next week" or "Later". Weeks start on Monday. */
export const formatBookingSection = (date, today) => {
  if (date === today) return i18n.t('common.dates.today');

  const daysSinceMonday = getDayDifference(today, date) + getWeekday(today) - 1;
  const section = ['thisWeek', 'nextWeek'][Math.floor(daysSinceMonday / daysInWeek)] ?? 'later';

  return i18n.t(`bookings.sections.${section}`);
};

/** Appends the suburb and region that the typed address lacks, so a maps app finds the right town. */
export const formatFullAddress = ({ organisation, teacherView }) => {
  const parts = teacherView.contact.address.split(/\s*,\s*/);

  return formatLocality(...parts, organisation.localityName, organisation.region);
};

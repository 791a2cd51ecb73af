import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import PagedList from '../../../common/components/PagedList';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { getZonedDate } from '../../../common/utils/dates';
import { useWatchedJobs } from '../../notifications/hooks/useWatchedJobs';
import { useBookedJobs } from '../hooks/useBookings';
import { getUnfinishedShifts, sortByFirstShift } from '../shifts';
import { formatBookingSection } from '../teacherLabels';
import JobCard from './JobCard';
import NextBookingCard from './NextBookingCard';

const UpcomingBookings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const query = useBookedJobs('upcoming');

  const getShifts = useCallback((job) => getUnfinishedShifts(job, currentTime), [currentTime]);
  const renderJob = useCallback(
    ({ item }) => <JobCard job={item} shifts={getShifts(item)} />,
    [getShifts],
  );

  // Shifts end while the response is cached, which changes the booking that is next.
  const jobs = sortByFirstShift(query.data ?? [], getShifts);
  const [nextJob, ...laterJobs] = jobs;
  useWatchedJobs(jobs.map(({ id }) => id));

  return (
    <PagedList
      query={{ ...query, data: query.data && laterJobs }}
      renderItem={renderJob}
      getSectionTitle={(job) =>
        formatBookingSection(getShifts(job)[0].workDate, getZonedDate(currentTime, job.timeZone))
      }
      header={nextJob && <NextBookingCard job={nextJob} currentTime={currentTime} />}
      emptyState={
        !nextJob && (
          <EmptyState
            icon="calendar-outline"
            title={t('bookings.upcoming.emptyTitle')}
            message={t('bookings.upcoming.emptyMessage')}
            action={{ label: t('bookings.findJobs'), onPress: () => navigation.navigate('Jobs') }}
          />
        )
      }
    />
  );
};

export default UpcomingBookings;

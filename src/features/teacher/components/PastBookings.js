import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import PagedList from '../../../common/components/PagedList';
import { useBookedJobs } from '../hooks/useBookings';
import { formatMonth } from '../teacherLabels';
import JobCard from './JobCard';

const renderJob = ({ item }) => <JobCard job={item} shifts={item.teacherView.shifts} />;
const getSectionTitle = (job) => formatMonth(job.teacherView.shifts.at(-1).workDate);

const PastBookings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBookedJobs('past');

  return (
    <PagedList
      query={query}
      renderItem={renderJob}
      getSectionTitle={getSectionTitle}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('bookings.past.emptyTitle')}
          message={t('bookings.past.emptyMessage')}
          action={{ label: t('bookings.findJobs'), onPress: () => navigation.navigate('Jobs') }}
        />
      }
    />
  );
};

export default PastBookings;

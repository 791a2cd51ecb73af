import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import PagedList from '../../../common/components/PagedList';
import RemoteAvatar from '../../../common/components/RemoteAvatar';
import Screen from '../../../common/components/Screen';
import TabHeader from '../../../common/components/TabHeader';
import Touchable from '../../../common/components/Touchable';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { getZonedDate } from '../../../common/utils/dates';
import { useJobs } from '../../jobs/hooks/useJobs';
import PushPrompt from '../../notifications/components/PushPrompt';
import { useWatchedJobs } from '../../notifications/hooks/useWatchedJobs';
import AvailableTodaySwitch from '../components/AvailableTodaySwitch';
import JobCard from '../components/JobCard';
import { sortByFirstShift } from '../shifts';
import { formatGreeting, formatJobSection } from '../teacherLabels';

// The server orders by `startDate`, which precedes the first open shift of a reopened job.
const selectJobs = ({ pages }) =>
  sortByFirstShift(
    pages.flatMap(({ items }) => items),
    (job) => job.openShifts,
  );

const renderJob = ({ item }) => <JobCard job={item} shifts={item.openShifts} />;

const NearbyJobsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const currentTime = useCurrentTime();
  const query = useJobs({ select: selectJobs });
  const { photoId, radiusKm, localityName } = user.teacher;
  useWatchedJobs(query.data?.map(({ id }) => id));

  const header = (
    <TabHeader
      eyebrow={formatGreeting(user, currentTime)}
      title={t('teacher.jobs.title')}
      trailing={
        <Touchable
          aria-label={t('teacher.jobs.openProfile')}
          onPress={() => navigation.navigate('Profile')}
        >
          <RemoteAvatar name={user.displayName} photoId={photoId} />
        </Touchable>
      }
    />
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        query={query}
        renderItem={renderJob}
        getSectionTitle={(job) =>
          formatJobSection(job.openShifts[0].workDate, getZonedDate(currentTime, job.timeZone))
        }
        header={
          <>
            <AvailableTodaySwitch />
            <PushPrompt />
          </>
        }
        emptyState={
          <EmptyState
            icon="cafe-outline"
            title={t('teacher.jobs.emptyTitle')}
            message={t('teacher.jobs.emptyMessage', { radiusKm, localityName })}
            action={{
              label: t('teacher.jobs.editArea'),
              onPress: () => navigation.navigate('EditArea'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default NearbyJobsScreen;

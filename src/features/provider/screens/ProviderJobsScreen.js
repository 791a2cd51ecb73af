import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import EmptyState from '../../../common/components/EmptyState';
import OfflineNotice from '../../../common/components/OfflineNotice';
import PagedList from '../../../common/components/PagedList';
import Screen from '../../../common/components/Screen';
import TabHeader from '../../../common/components/TabHeader';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { joinDetails } from '../../jobs/jobLabels';
import AlertsBell from '../../notifications/components/AlertsBell';
import PushPrompt from '../../notifications/components/PushPrompt';
import { useWatchedJobs } from '../../notifications/hooks/useWatchedJobs';
import DraftRow from '../components/DraftRow';
import ProviderJobCard from '../components/ProviderJobCard';
import { useOrganisationJobs } from '../hooks/useOrganisationJobs';

const renderJob = ({ item }) => <ProviderJobCard job={item} />;

const ProviderJobsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { admin } = useCurrentUser();
  const { query, stateCounts } = useOrganisationJobs();
  const jobs = query.data ?? [];
  useWatchedJobs(jobs.filter((job) => job.isActive).map((job) => job.id));

  const openFirstStep = () => navigation.navigate('PostJobWhen');

  const getSectionTitle = ({ state }) =>
    joinDetails(t(`provider.statuses.${state}`), stateCounts[state]);

  const listHeader = (
    <>
      <Button icon="add" label={t('postJob.title')} onPress={openFirstStep} />
      <DraftRow onPress={openFirstStep} />
      {jobs.length > 0 && <PushPrompt />}
      {jobs.some((job) => job.adminView.nextApplicant) && (
        <OfflineNotice message={t('provider.jobs.offline')} />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          eyebrow={admin.organisation.name}
          title={t('provider.jobs.title')}
          trailing={<AlertsBell />}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderJob}
        getSectionTitle={getSectionTitle}
        header={listHeader}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            title={t('provider.jobs.emptyTitle')}
            message={t('provider.jobs.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default ProviderJobsScreen;

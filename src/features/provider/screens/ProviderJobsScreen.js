import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import EmptyState from '../../../common/components/EmptyState';
import ListRow from '../../../common/components/ListRow';
import OfflineNotice from '../../../common/components/OfflineNotice';
import PagedList from '../../../common/components/PagedList';
import RowGroup from '../../../common/components/RowGroup';
import Screen from '../../../common/components/Screen';
import TabHeader from '../../../common/components/TabHeader';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { formatDate } from '../../../common/utils/formatters';
import { joinDetails } from '../../jobs/jobLabels';
import AlertsBell from '../../notifications/components/AlertsBell';
import PushPrompt from '../../notifications/components/PushPrompt';
import { useWatchedJobs } from '../../notifications/hooks/useWatchedJobs';
import ProviderJobCard from '../components/ProviderJobCard';
import { useJobForm } from '../hooks/useJobDraft';
import { useOrganisationJobs } from '../hooks/useOrganisationJobs';

const renderJob = ({ item }) => <ProviderJobCard job={item} />;

const ProviderJobsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { admin } = useCurrentUser();
  const { query, stateCounts } = useOrganisationJobs();
  // Also loads the defaults, so that the first step opens with them.
  const { values, hasDraft } = useJobForm();
  const jobs = query.data ?? [];
  useWatchedJobs(jobs.filter((job) => job.isActive).map((job) => job.id));

  const openFirstStep = () => navigation.navigate('PostJobWhen');

  const getSectionTitle = ({ state }) =>
    joinDetails(t(`provider.statuses.${state}`), stateCounts[state]);

  const listHeader = (
    <>
      <Button icon="add" label={t('postJob.title')} onPress={openFirstStep} />
      {hasDraft && (
        <RowGroup>
          <ListRow
            icon="create"
            title={t('provider.jobs.draft')}
            subtitle={joinDetails(values.ageGroup, formatDate(values.startDate))}
            onPress={openFirstStep}
          />
        </RowGroup>
      )}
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

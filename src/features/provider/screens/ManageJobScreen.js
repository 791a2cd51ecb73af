import { useTranslation } from 'react-i18next';

import NavigationHeader from '../../../common/components/NavigationHeader';
import QueryState from '../../../common/components/QueryState';
import Screen from '../../../common/components/Screen';
import JobUnavailable from '../../jobs/components/JobUnavailable';
import { useJob, useRefreshJob } from '../../jobs/hooks/useJob';
import { useWatchedJobs } from '../../notifications/hooks/useWatchedJobs';
import ManagedJob from '../components/ManagedJob';

const ManageJobScreen = ({ route }) => {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const refreshJob = useRefreshJob(jobId);
  const query = useJob(jobId);
  const isUnavailable = query.error?.statusCode === 404;
  useWatchedJobs([jobId]);

  if (query.data && !isUnavailable) {
    return <ManagedJob job={query.data} onRefresh={refreshJob} />;
  }

  return (
    <Screen header={<NavigationHeader title={t('manageJob.title')} />}>
      {isUnavailable ? <JobUnavailable /> : <QueryState query={query} />}
    </Screen>
  );
};

export default ManageJobScreen;

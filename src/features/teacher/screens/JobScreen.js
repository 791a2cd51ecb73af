import { useTranslation } from 'react-i18next';

import NavigationHeader from '../../../common/components/NavigationHeader';
import QueryState from '../../../common/components/QueryState';
import Screen from '../../../common/components/Screen';
import SkeletonRows from '../../../common/components/SkeletonRows';
import JobUnavailable from '../../jobs/components/JobUnavailable';
import { useJob } from '../../jobs/hooks/useJob';
import { useWatchedJobs } from '../../notifications/hooks/useWatchedJobs';
import QuestionList from '../../questions/components/QuestionList';
import JobActions from '../components/JobActions';
import JobDetails from '../components/JobDetails';

const JobScreen = ({ route }) => {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useJob(jobId);
  useWatchedJobs([jobId]);
  const header = <NavigationHeader title={t('teacher.job.title')} />;

  if (query.error?.statusCode === 404) {
    return (
      <Screen header={header}>
        <JobUnavailable />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={!query.data}
      footer={query.data && <JobActions job={query.data} />}
    >
      <QueryState query={query} skeleton={<SkeletonRows count={3} />}>
        {(job) => <QuestionList job={job} header={<JobDetails job={job} />} />}
      </QueryState>
    </Screen>
  );
};

export default JobScreen;

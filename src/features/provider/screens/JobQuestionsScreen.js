import { useTranslation } from 'react-i18next';

import NavigationHeader from '../../../common/components/NavigationHeader';
import QueryState from '../../../common/components/QueryState';
import Screen from '../../../common/components/Screen';
import { useJob } from '../../jobs/hooks/useJob';
import { useWatchedJobs } from '../../notifications/hooks/useWatchedJobs';
import QuestionList from '../../questions/components/QuestionList';
import JobHeading from '../components/JobHeading';

/** The questions of a job that is no longer open. */
const JobQuestionsScreen = ({ route }) => {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const query = useJob(jobId);
  useWatchedJobs([jobId]);

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('manageJob.tabs.questions')} />}
    >
      <QueryState query={query}>
        {(job) => <QuestionList job={job} header={<JobHeading job={job} />} />}
      </QueryState>
    </Screen>
  );
};

export default JobQuestionsScreen;

import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ChipGroup from '../../../common/components/ChipGroup';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { formatDateList } from '../../../common/utils/formatters';
import { spacing } from '../../../theme';
import QuestionList from '../../questions/components/QuestionList';
import { useShortlist } from '../hooks/useManagementQueries';
import { getJobStatus } from '../providerLabels';
import ApplicantsTab from './ApplicantsTab';
import JobDetails from './JobDetails';
import ShortlistTab from './ShortlistTab';
import WorkedBookings from './WorkedBookings';

const getInitialTab = ({ adminView, unansweredCount }) => {
  if (adminView.applicantCount > 0) return 'applicants';

  return unansweredCount > 0 ? 'questions' : 'shortlist';
};

const OpenJobView = ({ job, heading, onRefresh }) => {
  const { t } = useTranslation();
  const { applicantCount, bookings } = job.adminView;
  const shortlistQuery = useShortlist(job.id);
  const [tab, setTab] = useState(getInitialTab(job));
  const tabCounts = {
    shortlist: shortlistQuery.data?.items.length,
    applicants: applicantCount,
    questions: job.unansweredCount,
  };

  const header = (
    <>
      {heading}
      {getJobStatus(job) === 'reopened' && (
        <Notice
          tone="warning"
          title={t('manageJob.reopened.title')}
          message={t('manageJob.reopened.message', {
            dates: formatDateList(job.openShifts.map(({ workDate }) => workDate)),
          })}
        />
      )}
      <ChipGroup
        accessibilityLabel={t('manageJob.tabs.label')}
        options={Object.entries(tabCounts).map(([value, count]) => ({
          value,
          label: clsx(t(`manageJob.tabs.${value}`), count),
        }))}
        value={tab}
        onChange={setTab}
        chipStyle={styles.tab}
      />
      {tab !== 'questions' && <OfflineNotice message={t('manageJob.offline')} />}
    </>
  );
  const footer = (
    <>
      <WorkedBookings bookings={bookings} />
      <JobDetails job={job} />
    </>
  );

  if (tab === 'questions') return <QuestionList job={job} header={header} />;
  if (tab === 'applicants')
    return <ApplicantsTab job={job} onRefresh={onRefresh} header={header} footer={footer} />;

  return <ShortlistTab job={job} query={shortlistQuery} header={header} footer={footer} />;
};

const styles = StyleSheet.create({
  tab: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

export default OpenJobView;

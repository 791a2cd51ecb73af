import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../common/components/Badge';
import { useIsLargeText } from '../../../common/hooks/useIsLargeText';
import { useToday } from '../../../common/hooks/useToday';
import { formatDate, formatRelativeDate } from '../../../common/utils/formatters';
import { spacing } from '../../../theme';
import JobSummary from '../../jobs/components/JobSummary';
import { formatSchedule, joinDetails } from '../../jobs/jobLabels';
import { getJobStatus, getJobStatusBadge } from '../providerLabels';

/** An active job shows its next work date, and a finished one its first. */
const JobHeading = ({ job, hasStatusBadge = false }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useToday(job.timeZone);
  const nextDate = job.workDates.find((workDate) => job.isActive && workDate >= today);
  const date = nextDate ?? job.workDates[0];
  const day = formatRelativeDate(date, today);
  const schedule = formatSchedule(job);

  return (
    <View style={styles.row}>
      <View style={[styles.summary, isLargeText && styles.fullWidth]}>
        <JobSummary
          job={job}
          date={date}
          title={joinDetails(job.ageGroup, job.qualifiedRequired && t('jobs.qualified'))}
          lines={[
            day === formatDate(date)
              ? schedule
              : t('jobs.dayWithDetail', { day, detail: schedule }),
          ]}
        />
      </View>
      {hasStatusBadge && <Badge {...getJobStatusBadge(getJobStatus(job))} />}
    </View>
  );
};

const styles = StyleSheet.create({
  // With large text the badge wraps below the summary.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '68%' },
  fullWidth: { flexBasis: '100%' },
});

export default JobHeading;

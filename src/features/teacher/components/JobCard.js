import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';
import Card from '../../../common/components/Card';
import { formatDistance } from '../../../common/utils/formatters';
import JobSummary from '../../jobs/components/JobSummary';
import { formatRate, formatSchedule, joinDetails } from '../../jobs/jobLabels';
import { getApplicationStatus } from '../jobStatus';
import { getSchedule } from '../shifts';
import { STATUS_STYLES } from '../statusStyles';

/** Describes `shifts`, which are the job's open shifts or the teacher's own. */
const JobCard = ({ job, shifts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceKm, unavailableReason } = job.teacherView;
  const schedule = getSchedule(job, shifts);
  const status = getApplicationStatus(job);
  const rate = formatRate(job.hourlyRateCents);

  return (
    <Card onPress={() => navigation.navigate('Job', { jobId: job.id })}>
      <JobSummary
        job={job}
        date={schedule.workDates[0]}
        title={job.organisation.name}
        lines={[
          formatSchedule(schedule),
          joinDetails(job.organisation.localityName, formatDistance(distanceKm)),
        ]}
      />
      <BadgeRow>
        {status && (
          <Badge label={t(`teacher.statuses.${status}.badge`)} {...STATUS_STYLES[status]} />
        )}
        {unavailableReason === 'overlapping_booking' && (
          <Badge tone="warning" icon="alert-circle" label={t('teacher.jobs.overlap')} />
        )}
        <Badge label={job.ageGroup} />
        {job.qualifiedRequired && status !== 'invited' && (
          <Badge icon="school" label={t('jobs.qualified')} />
        )}
        {rate && <Badge label={rate} />}
      </BadgeRow>
    </Card>
  );
};

export default JobCard;

import { useTranslation } from 'react-i18next';

import Card from '../../../common/components/Card';
import Divider from '../../../common/components/Divider';
import Text from '../../../common/components/Text';
import { useToday } from '../../../common/hooks/useToday';
import {
  formatDate,
  formatDateList,
  formatDistance,
  formatTimeRange,
  MAX_LISTED_DATE_COUNT,
} from '../../../common/utils/formatters';
import { formatLocality } from '../../account/profileLabels';
import {
  formatRate,
  formatRequirements,
  formatShiftHours,
  formatWorkDates,
  joinDetails,
} from '../../jobs/jobLabels';
import { getSchedule } from '../shifts';
import FactRow from './FactRow';

const JobFactsCard = ({ job }) => {
  const { t } = useTranslation();
  const today = useToday(job.timeZone);
  const { application, distanceKm, shifts } = job.teacherView;
  const { localityName, region } = job.organisation;
  const isConfirmed = application?.state === 'confirmed';
  const { workDates, dailyStart, dailyEnd } = getSchedule(
    job,
    isConfirmed ? shifts : job.openShifts,
  );

  return (
    <Card>
      <FactRow
        icon="calendar"
        title={formatWorkDates(workDates, today)}
        subtitle={joinDetails(
          formatTimeRange(dailyStart, dailyEnd),
          formatRate(job.hourlyRateCents),
        )}
      >
        {workDates.length > MAX_LISTED_DATE_COUNT && (
          <Text variant="secondary" color="textMuted">
            {workDates.map((date) => formatDate(date)).join(', ')}
          </Text>
        )}
      </FactRow>
      <FactRow icon="happy" title={job.ageGroup} subtitle={formatRequirements(job)} />
      <FactRow
        icon="location"
        title={formatLocality(localityName, region)}
        subtitle={t('teacher.job.distance', { distance: formatDistance(distanceKm) })}
      />
      {!isConfirmed && shifts.length > 0 && (
        <FactRow
          icon="time"
          tone="success"
          title={t('teacher.job.hoursWorked', { hours: formatShiftHours(shifts) })}
          subtitle={formatDateList(getSchedule(job, shifts).workDates)}
        />
      )}
      {job.notes ? (
        <>
          <Divider />
          <Text selectable>{job.notes}</Text>
        </>
      ) : null}
    </Card>
  );
};

export default JobFactsCard;

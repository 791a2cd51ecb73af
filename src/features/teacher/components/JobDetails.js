import { useTranslation } from 'react-i18next';

import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';
import SectionLabel from '../../../common/components/SectionLabel';
import Text from '../../../common/components/Text';
import { useBookingHaptic } from '../hooks/useBookingHaptic';
import { getApplicationStatus } from '../jobStatus';
import { STATUS_STYLES } from '../statusStyles';
import AddToCalendarButton from './AddToCalendarButton';
import ArrivalCard from './ArrivalCard';
import JobFactsCard from './JobFactsCard';
import JobStatusNotices from './JobStatusNotices';
import WithdrawAction from './WithdrawAction';

const JobDetails = ({ job }) => {
  const { t } = useTranslation();
  const { contact, canWithdraw } = job.teacherView;
  const status = getApplicationStatus(job);
  const isBooked = status === 'booked';
  useBookingHaptic(isBooked);

  return (
    <>
      <BadgeRow>
        {status === 'invited' && (
          <Badge label={t('teacher.statuses.invited.title')} {...STATUS_STYLES.invited} />
        )}
        <Badge tone="success" icon="shield-checkmark" label={t('teacher.job.verifiedProvider')} />
      </BadgeRow>
      <Text role="heading" variant="title">
        {job.organisation.name}
      </Text>
      <JobStatusNotices job={job} />
      <JobFactsCard job={job} />
      {isBooked && contact && (
        <>
          <SectionLabel>{t('teacher.job.arrival')}</SectionLabel>
          <ArrivalCard contact={contact} />
        </>
      )}
      {isBooked && <AddToCalendarButton job={job} />}
      {isBooked && canWithdraw && <WithdrawAction job={job} kind="booking" />}
    </>
  );
};

export default JobDetails;

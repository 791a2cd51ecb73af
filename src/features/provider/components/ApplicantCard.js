import { useTranslation } from 'react-i18next';

import Text from '../../../common/components/Text';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { formatRelativeTime } from '../../../common/utils/formatters';
import { joinDetails } from '../../jobs/jobLabels';
import TeacherCard from './TeacherCard';

const ApplicantCard = ({ applicant, onSelect }) => {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { teacher, state, withdrawalCause, reason, updatedAt } = applicant;

  return (
    <TeacherCard
      teacher={teacher}
      application={applicant}
      subtitle={joinDetails(
        t(`manageJob.applicants.events.${withdrawalCause ?? state}`),
        formatRelativeTime(updatedAt, currentTime),
      )}
      onPress={() => onSelect(teacher.id)}
    >
      {reason ? (
        <Text variant="secondary">{t('manageJob.applicants.reason', { reason })}</Text>
      ) : null}
    </TeacherCard>
  );
};

export default ApplicantCard;

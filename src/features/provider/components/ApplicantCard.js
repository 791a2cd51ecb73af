import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '../../../common/components/Text';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { formatRelativeTime } from '../../../common/utils/formatters';
import TeacherCard from './TeacherCard';

const ApplicantCard = ({ applicant, onSelect }) => {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { teacher, state, withdrawalCause, reason, updatedAt } = applicant;
  const cause = state === 'lost' ? state : withdrawalCause;

  return (
    <TeacherCard
      teacher={teacher}
      application={applicant}
      subtitle={formatRelativeTime(updatedAt, currentTime)}
      onPress={() => onSelect(teacher.id)}
    >
      {cause || reason ? (
        <View>
          {cause && <Text variant="label">{t(`manageJob.applicants.causes.${cause}`)}</Text>}
          {reason ? (
            <Text variant="secondary">{t('manageJob.applicants.reason', { reason })}</Text>
          ) : null}
        </View>
      ) : null}
    </TeacherCard>
  );
};

export default ApplicantCard;

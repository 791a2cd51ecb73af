import { useTranslation } from 'react-i18next';

import Text from '../../../common/components/Text';
import { formatDistance } from '../../../common/utils/formatters';
import InviteButton from './InviteButton';
import TeacherCard from './TeacherCard';

const INACTIVE_STATES = ['declined', 'withdrawn', 'lost'];

export const isInvitable = ({ application }) =>
  !application || INACTIVE_STATES.includes(application.state);

const CandidateCard = ({ entry, onSelect }) => {
  const { t } = useTranslation();
  const { jobId, teacher, application, score, distanceKm } = entry;

  const subtitle = (
    <>
      <Text variant="labelStrong" color="success">
        {t('manageJob.shortlist.score', { score: Math.round(score) })}
      </Text>
      <Text variant="secondary" color="textMuted">
        {t('manageJob.shortlist.distanceSuffix', { distance: formatDistance(distanceKm) })}
      </Text>
    </>
  );
  const inviteButton = isInvitable(entry) && (
    <InviteButton
      key={teacher.id}
      jobId={jobId}
      teacherIds={[teacher.id]}
      variant="secondary"
      label={t('manageJob.invite.action')}
      accessibilityLabel={t('manageJob.invite.actionWithName', { name: teacher.displayName })}
    />
  );

  return (
    <TeacherCard
      teacher={teacher}
      application={application}
      subtitle={subtitle}
      action={inviteButton}
      onPress={() => onSelect(teacher.id)}
    />
  );
};

export default CandidateCard;

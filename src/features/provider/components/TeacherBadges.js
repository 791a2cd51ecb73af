import { useTranslation } from 'react-i18next';

import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';

const PRIOR_WORK_KEYS = { 1: 'provider.teacher.workedOnce', 2: 'provider.teacher.workedTwice' };

/** `children` are further badges, which come first. */
const TeacherBadges = ({ teacher, children }) => {
  const { t } = useTranslation();
  const { preference, priorJobCount, qualified, isPoliceVetRenewalDue } = teacher;

  return (
    <BadgeRow>
      {children}
      {isPoliceVetRenewalDue && (
        <Badge tone="warning" icon="alert-circle" label={t('provider.teacher.policeVetFlagged')} />
      )}
      {preference === 'favourite' && (
        <Badge tone="danger" icon="heart" label={t('provider.teacher.favourite')} />
      )}
      {priorJobCount > 0 && (
        <Badge
          tone="accent"
          icon="repeat"
          label={t(PRIOR_WORK_KEYS[priorJobCount] ?? 'provider.teacher.workedOften', {
            priorJobCount,
          })}
        />
      )}
      {qualified ? (
        <Badge icon="school" label={t('jobs.qualified')} />
      ) : (
        <Badge label={t('provider.teacher.unqualified')} />
      )}
      {priorJobCount === 0 && !isPoliceVetRenewalDue && (
        <Badge icon="shield-checkmark" label={t('provider.teacher.policeVetted')} />
      )}
    </BadgeRow>
  );
};

export default TeacherBadges;

import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import Text from '../../../common/components/Text';
import { getZonedTime } from '../../../common/utils/dates';
import { formatTime } from '../../../common/utils/formatters';
import { formatCheckKind } from '../../account/checkLabels';
import { joinDetails } from '../../jobs/jobLabels';

const ACTION_ICONS = {
  submitted: { icon: 'paper-plane' },
  resubmitted: { icon: 'paper-plane' },
  document_uploaded: { icon: 'cloud-upload' },
  document_viewed: { icon: 'eye' },
  changes_requested: { icon: 'create' },
  note_added: { icon: 'chatbubble' },
  check_passed: { icon: 'checkmark', tone: 'success' },
  approved: { icon: 'shield-checkmark', tone: 'success' },
  changes_approved: { icon: 'create', tone: 'success' },
  reinstated: { icon: 'shield-checkmark', tone: 'success' },
  check_failed: { icon: 'close', tone: 'danger' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  changes_rejected: { icon: 'create', tone: 'danger' },
  suspended: { icon: 'ban', tone: 'danger' },
  removed_from_team: { icon: 'person-remove', tone: 'warning' },
};

const AuditEntryRow = ({ entry: { action, actorName, checkKind, note, createdAt } }) => {
  const { t } = useTranslation();
  const check = checkKind && formatCheckKind(checkKind);

  return (
    <ListRow
      accessible
      {...ACTION_ICONS[action]}
      title={t(`verifier.auditLog.actions.${action}`, { check })}
      subtitle={joinDetails(actorName, formatTime(getZonedTime(createdAt)))}
    >
      {note ? <Text variant="secondary">{t('verifier.auditLog.note', { note })}</Text> : null}
    </ListRow>
  );
};

export default AuditEntryRow;

import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../common/components/ConfirmSheet';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { showToast } from '../../../common/utils/toast';
import { useRemoveMember } from '../hooks/useTeam';

/** Open while mounted. */
const RemoveMemberSheet = ({ member: { id, displayName: name }, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const removeMember = useRemoveMember();

  const closeWithToast = () => {
    showToast({ message: t('team.remove.done', { name }) });
    onClose();
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('team.remove.title', { name })}
      message={t('team.remove.message')}
      confirmLabel={t('team.remove.confirm')}
      isLoading={removeMember.isPending}
      isDisabled={!isOnline}
      error={removeMember.error}
      onConfirm={() => removeMember.mutate(id, { onSuccess: closeWithToast })}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
};

export default RemoveMemberSheet;

import { useTranslation } from 'react-i18next';

import MutationSheet from '../../../common/components/MutationSheet';
import { showToast } from '../../../common/utils/toast';
import { useRemoveMember } from '../hooks/useTeam';

/** Open while mounted. */
const RemoveMemberSheet = ({ member: { id, displayName: name }, onClose }) => {
  const { t } = useTranslation();
  const removeMember = useRemoveMember();

  const closeWithToast = () => {
    showToast({ message: t('team.remove.done', { name }) });
    onClose();
  };

  return (
    <MutationSheet
      mutation={removeMember}
      onClose={onClose}
      title={t('team.remove.title', { name })}
      message={t('team.remove.message')}
      confirmLabel={t('team.remove.confirm')}
      onConfirm={() => removeMember.mutate(id, { onSuccess: closeWithToast })}
    />
  );
};

export default RemoveMemberSheet;

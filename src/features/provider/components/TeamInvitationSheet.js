import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Sheet from '../../../common/components/Sheet';
import Text from '../../../common/components/Text';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getErrorMessage } from '../../../common/utils/errors';
import { showToast } from '../../../common/utils/toast';
import { useInviteColleague, useRevokeInvitation } from '../hooks/useTeam';

/** Resends or revokes `invitation`. Open while mounted. */
const TeamInvitationSheet = ({ invitation: { id, email }, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resendInvitation = useInviteColleague();
  const revokeInvitation = useRevokeInvitation();
  const error = revokeInvitation.error ?? resendInvitation.error;

  const closeWithToast = (messageKey) => {
    showToast({ message: t(messageKey, { email }) });
    onClose();
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('team.invitation.title')}
      footer={
        <>
          <Button
            label={t('team.invitation.resend')}
            isLoading={resendInvitation.isPending}
            isDisabled={!isOnline || revokeInvitation.isPending}
            onPress={() =>
              resendInvitation.mutate(email, {
                onSuccess: () => closeWithToast('team.invite.sent'),
              })
            }
          />
          <Button
            variant="dangerSoft"
            label={t('team.invitation.revoke')}
            isLoading={revokeInvitation.isPending}
            isDisabled={!isOnline || resendInvitation.isPending}
            onPress={() =>
              revokeInvitation.mutate(id, {
                onSuccess: () => closeWithToast('team.invitation.revoked'),
              })
            }
          />
        </>
      }
    >
      <Text variant="bodyStrong">{email}</Text>
      <Text color="textMuted">{t('team.invitation.message')}</Text>
      <OfflineNotice />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
};

export default TeamInvitationSheet;

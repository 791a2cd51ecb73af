import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../common/components/ConfirmSheet';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useCurrentUserQuery } from '../../../common/hooks/useCurrentUser';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

/** Open while mounted. Mounting refetches the user, because `isLastVerifiedAdmin` can be stale. */
const DeleteAccountSheet = ({ user, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isFetchedAfterMount } = useCurrentUserQuery();
  const deleteAccount = useDeleteAccount();

  return (
    <ConfirmSheet
      isOpen
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      cancelLabel={t('account.deletion.cancel')}
      error={deleteAccount.error}
      isLoading={deleteAccount.isPending}
      isDisabled={!isOnline || !isFetchedAfterMount}
      onConfirm={deleteAccount.mutate}
      onClose={onClose}
    >
      {user.teacher && user.status === 'verified' && (
        <Notice tone="warning" message={t('account.deletion.bookings')} />
      )}
      {user.admin?.isLastVerifiedAdmin && (
        <Notice
          tone="warning"
          title={t('account.deletion.lastAdminTitle', { name: user.admin.organisation.name })}
          message={t('account.deletion.lastAdminMessage')}
        />
      )}
      <OfflineNotice />
    </ConfirmSheet>
  );
};

export default DeleteAccountSheet;

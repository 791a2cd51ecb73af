import { useTranslation } from 'react-i18next';

import MutationSheet from '../../../common/components/MutationSheet';
import Notice from '../../../common/components/Notice';
import { useCurrentUserQuery } from '../../../common/hooks/useCurrentUser';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

/** Open while mounted. Mounting refetches the user, because `isLastVerifiedAdmin` can be stale. */
const DeleteAccountSheet = ({ user, onClose }) => {
  const { t } = useTranslation();
  const { isFetchedAfterMount } = useCurrentUserQuery();
  const deleteAccount = useDeleteAccount();

  return (
    <MutationSheet
      mutation={deleteAccount}
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      cancelLabel={t('account.deletion.cancel')}
      isDisabled={!isFetchedAfterMount}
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
    </MutationSheet>
  );
};

export default DeleteAccountSheet;

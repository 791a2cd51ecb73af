import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConfirmSheet from '../../../common/components/ConfirmSheet';
import ListRow from '../../../common/components/ListRow';
import { useSignOut } from '../../../common/hooks/useSignOut';
import { selectHasDrafts } from '../../../common/redux/draftsSlice';

/** Asks for confirmation when there are drafts, because signing out deletes them. */
const SignOutRow = () => {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  const hasDrafts = useSelector(selectHasDrafts);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        title={t('account.actions.signOut')}
        hasChevron={false}
        isDisabled={isSigningOut}
        onPress={hasDrafts ? () => setIsSheetOpen(true) : signOut}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        cancelLabel={t('account.signOut.cancel')}
        isLoading={isSigningOut}
        onConfirm={signOut}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default SignOutRow;

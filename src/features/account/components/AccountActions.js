import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import { useSignOut } from '../../../common/hooks/useSignOut';
import DataExportRow from './DataExportRow';
import DeleteAccountSheet from './DeleteAccountSheet';
import LinkRow from './LinkRow';

const AccountActions = ({ user }) => {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <LinkRow routeName="About" icon="information-circle" title={t('account.about.title')} />
        <DataExportRow />
        <ListRow
          icon="log-out"
          title={t('account.actions.signOut')}
          hasChevron={false}
          isDisabled={isSigningOut}
          onPress={signOut}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('account.actions.delete')}
          hasChevron={false}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </RowGroup>
      {isDeleteSheetOpen && (
        <DeleteAccountSheet user={user} onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </>
  );
};

export default AccountActions;

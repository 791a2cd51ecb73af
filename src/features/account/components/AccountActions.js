import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import DataExportRow from './DataExportRow';
import DeleteAccountSheet from './DeleteAccountSheet';
import LinkRow from './LinkRow';
import SignOutRow from './SignOutRow';

const AccountActions = ({ user }) => {
  const { t } = useTranslation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <LinkRow routeName="About" icon="information-circle" title={t('account.about.title')} />
        <DataExportRow />
        <SignOutRow />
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

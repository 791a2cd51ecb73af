import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../common/components/ConfirmSheet';

/** Asks for confirmation before any navigation removes the screen while `hasChanges` is true. */
const DiscardGuard = ({ hasChanges }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('account.discard.title')}
      message={t('account.discard.message')}
      confirmLabel={t('account.discard.confirm')}
      cancelLabel={t('account.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;

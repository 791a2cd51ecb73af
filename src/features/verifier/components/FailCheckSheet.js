import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../common/components/ConfirmSheet';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import SuspensionEffects from './SuspensionEffects';

const FailCheckSheet = ({ isOpen, review, decision, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('verifier.suspension.failTitle', { name: review.displayName })}
      confirmLabel={t('verifier.suspension.failConfirm')}
      isLoading={decision.isPending}
      isDisabled={!isOnline}
      error={decision.error}
      onConfirm={onConfirm}
    >
      <SuspensionEffects review={review} />
      <OfflineNotice />
    </ConfirmSheet>
  );
};

export default FailCheckSheet;

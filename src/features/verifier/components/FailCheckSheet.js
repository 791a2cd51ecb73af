import { useTranslation } from 'react-i18next';

import MutationSheet from '../../../common/components/MutationSheet';
import SuspensionEffects from './SuspensionEffects';

const FailCheckSheet = ({ isOpen, review, decision, onConfirm, onClose }) => {
  const { t } = useTranslation();

  return (
    <MutationSheet
      mutation={decision}
      isOpen={isOpen}
      onClose={onClose}
      title={t('verifier.suspension.failTitle', { name: review.displayName })}
      confirmLabel={t('verifier.suspension.failConfirm')}
      onConfirm={onConfirm}
    >
      <SuspensionEffects review={review} />
    </MutationSheet>
  );
};

export default FailCheckSheet;

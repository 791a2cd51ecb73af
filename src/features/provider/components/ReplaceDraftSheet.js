import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../common/components/ConfirmSheet';
import { usePostAgain } from '../hooks/usePostAgain';

const ReplaceDraftSheet = ({ job, onClose }) => {
  const { t } = useTranslation();
  const { copyJob } = usePostAgain();

  const replaceDraft = () => {
    onClose();
    copyJob(job);
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('postJob.replace.title')}
      message={t('postJob.replace.message')}
      confirmLabel={t('postJob.replace.confirm')}
      cancelLabel={t('postJob.keepDraft')}
      onConfirm={replaceDraft}
    />
  );
};

export default ReplaceDraftSheet;

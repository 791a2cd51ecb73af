import { useTranslation } from 'react-i18next';

import MutationSheet from '../../../common/components/MutationSheet';
import { managementApi } from '../api/managementApi';
import { useSheetMutation } from '../hooks/useManagementMutations';

const CancelJobSheet = ({ job, booking, onClose }) => {
  const { t } = useTranslation();
  const cancelMutation = useSheetMutation(managementApi.cancelJob, {
    successMessage: t('manageJob.cancel.done'),
    onClose,
  });

  return (
    <MutationSheet
      mutation={cancelMutation}
      variables={job.id}
      title={t('manageJob.cancel.title')}
      message={
        booking
          ? t('manageJob.cancel.filledMessage', { name: booking.teacher.displayName })
          : t('manageJob.cancel.openMessage')
      }
      confirmLabel={t('manageJob.cancel.action')}
      cancelLabel={t('manageJob.cancel.keep')}
      onClose={onClose}
    />
  );
};

export default CancelJobSheet;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ConfirmSheet from '../../../common/components/ConfirmSheet';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { formatDateWithYear } from '../../../common/utils/formatters';
import { useConfirmApplication } from '../hooks/useManagementMutations';

/** Books `teacher`, asking first if their police vet is flagged. In a list row, give it a `key`. */
const ConfirmButton = ({ applicationId, teacher }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmMutation = useConfirmApplication(teacher);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const name = teacher.displayName;

  const confirmApplication = () => {
    setIsWarningOpen(false);
    confirmMutation.mutate(applicationId);
  };

  return (
    <>
      <Button
        size="compact"
        label={t('manageJob.confirm.action')}
        accessibilityLabel={t('manageJob.confirm.actionWithName', { name })}
        isLoading={confirmMutation.isPending}
        isDisabled={!isOnline}
        onPress={teacher.isPoliceVetRenewalDue ? () => setIsWarningOpen(true) : confirmApplication}
      />
      {isWarningOpen && (
        <ConfirmSheet
          isOpen
          onClose={() => setIsWarningOpen(false)}
          title={t('manageJob.confirm.flaggedTitle')}
          message={t('manageJob.confirm.flaggedMessage', {
            name,
            date: formatDateWithYear(teacher.policeVetDate),
          })}
          confirmLabel={t('manageJob.confirm.flaggedAction')}
          confirmVariant="primary"
          isDisabled={!isOnline}
          onConfirm={confirmApplication}
        >
          <OfflineNotice />
        </ConfirmSheet>
      )}
    </>
  );
};

export default ConfirmButton;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useWithdrawApplication } from '../hooks/useApplicationMutations';
import ReasonSheet from './ReasonSheet';

/** `kind` is application or booking. */
const WithdrawAction = ({ job, kind }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useWithdrawApplication();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <OfflineNotice message={t('teacher.offline.withdraw')} />
      <Button
        variant="dangerSoft"
        label={t(`teacher.reasonSheet.${kind}.open`)}
        onPress={() => setIsSheetOpen(true)}
        isDisabled={!isOnline}
      />
      <ReasonSheet
        job={job}
        kind={kind}
        mutation={mutation}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default WithdrawAction;

import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useApplyForJob } from '../hooks/useApplicationMutations';

const ApplyAction = ({ job }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: applyForJob, isPending } = useApplyForJob();
  const isEligible = job.teacherView.unavailableReason === null;

  return (
    <>
      {isEligible && <OfflineNotice message={t('teacher.offline.apply')} />}
      <Button
        label={t('teacher.job.apply')}
        onPress={() => applyForJob(job.id)}
        isLoading={isPending}
        isDisabled={!isOnline || !isEligible}
      />
    </>
  );
};

export default ApplyAction;

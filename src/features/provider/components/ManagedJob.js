import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import IconButton from '../../../common/components/IconButton';
import NavigationHeader from '../../../common/components/NavigationHeader';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Screen from '../../../common/components/Screen';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useCompleteJob } from '../hooks/useManagementMutations';
import { usePostAgain } from '../hooks/usePostAgain';
import CancelJobSheet from './CancelJobSheet';
import ClosedJobView from './ClosedJobView';
import EditNotesSheet from './EditNotesSheet';
import JobHeading from './JobHeading';
import JobMenuSheet from './JobMenuSheet';
import OpenJobView from './OpenJobView';
import ReleaseTeacherSheet from './ReleaseTeacherSheet';
import ReplaceDraftSheet from './ReplaceDraftSheet';

/** The Manage job screen once `job` has loaded. */
const ManagedJob = ({ job, onRefresh }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const completeMutation = useCompleteJob();
  const { copyJob, hasTypedText } = usePostAgain();
  const [sheetName, setSheetName] = useState(null);
  const isOpen = job.isActive && job.state === 'open';
  const booking = job.adminView.bookings.find(({ state }) => job.isActive && state === 'confirmed');
  const sheetProps = { job, booking, onClose: () => setSheetName(null) };

  const startAction = (actionName) => {
    setSheetName(null);
    if (actionName === 'complete') completeMutation.mutate(job.id);
    else if (actionName === 'postAgain' && !hasTypedText) copyJob(job);
    else setSheetName(actionName);
  };

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('manageJob.menu')}
      onPress={() => setSheetName('menu')}
    />
  );
  const heading = <JobHeading job={job} hasStatusBadge />;
  const footer = job.adminView.canComplete && (
    <>
      <OfflineNotice />
      <Button
        label={t('manageJob.complete.action')}
        isLoading={completeMutation.isPending}
        isDisabled={!isOnline}
        onPress={() => startAction('complete')}
      />
    </>
  );

  return (
    <>
      <Screen
        header={<NavigationHeader title={t('manageJob.title')} trailing={menuButton} />}
        footer={footer}
        isScrollable={!isOpen}
        onRefresh={onRefresh}
      >
        {isOpen ? (
          <OpenJobView job={job} heading={heading} onRefresh={onRefresh} />
        ) : (
          <ClosedJobView
            job={job}
            booking={booking}
            heading={heading}
            onPostAgain={() => startAction('postAgain')}
          />
        )}
      </Screen>
      {sheetName === 'menu' && <JobMenuSheet {...sheetProps} onSelect={startAction} />}
      {sheetName === 'editNotes' && <EditNotesSheet {...sheetProps} />}
      {sheetName === 'postAgain' && <ReplaceDraftSheet {...sheetProps} />}
      {sheetName === 'release' && <ReleaseTeacherSheet {...sheetProps} />}
      {sheetName === 'cancel' && <CancelJobSheet {...sheetProps} />}
    </>
  );
};

export default ManagedJob;

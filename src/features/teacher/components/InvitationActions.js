import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ButtonRow from '../../../common/components/ButtonRow';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useAcceptInvitation, useDeclineInvitation } from '../hooks/useApplicationMutations';
import ReasonSheet from './ReasonSheet';

const InvitationActions = ({ job }) => {
  const { t } = useTranslation();
  const { isPoliceVetRenewalDue } = useCurrentUser();
  const isOnline = useIsOnline();
  const acceptMutation = useAcceptInvitation();
  const declineMutation = useDeclineInvitation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { application, unavailableReason } = job.teacherView;
  const canAccept = isOnline && unavailableReason === null;

  return (
    <>
      <OfflineNotice message={t('teacher.offline.reply')} />
      {canAccept && job.autoConfirm && (
        <Notice
          icon="flash"
          message={t(
            isPoliceVetRenewalDue ? 'teacher.job.manualConfirm' : 'teacher.job.autoConfirm',
          )}
        />
      )}
      <ButtonRow
        leading={
          <Button
            variant="secondary"
            label={t('teacher.reasonSheet.invitation.open')}
            onPress={() => setIsSheetOpen(true)}
            isDisabled={!isOnline || acceptMutation.isPending}
          />
        }
      >
        <Button
          label={t('teacher.job.accept')}
          onPress={() => acceptMutation.mutate(application.id)}
          isLoading={acceptMutation.isPending}
          isDisabled={!canAccept}
        />
      </ButtonRow>
      <ReasonSheet
        job={job}
        kind="invitation"
        mutation={declineMutation}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default InvitationActions;

import { isWithinInterval } from 'date-fns/isWithinInterval';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../common/components/ChipGroup';
import MutationSheet from '../../../common/components/MutationSheet';
import TextField from '../../../common/components/TextField';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { useDraft } from '../../../common/hooks/useDraft';
import { managementApi } from '../api/managementApi';
import { useSheetMutation } from '../hooks/useManagementMutations';

const MAX_REASON_LENGTH = 500;
const CAUSES = ['noShow', 'leftEarly'];

const ReleaseTeacherSheet = ({ booking, onClose }) => {
  const { t } = useTranslation();
  // `booking` can change while the sheet is open, and the release must not move to another teacher.
  const [{ id: applicationId, teacher, shifts }] = useState(booking);
  const currentTime = useCurrentTime();
  const isShiftInProgress = shifts.some(({ startsAt, endsAt }) =>
    isWithinInterval(currentTime, { start: startsAt, end: endsAt }),
  );
  const [cause, setCause] = useState('noShow');
  const { draft, saveDraft, clearDraft } = useDraft(`release:${applicationId}`);
  const reason = draft?.reason ?? '';
  const name = teacher.displayName;
  const releaseMutation = useSheetMutation(managementApi.releaseTeacher, {
    successMessage: t('manageJob.release.done', { name }),
    onClose: () => {
      onClose();
      clearDraft();
    },
  });

  return (
    <MutationSheet
      mutation={releaseMutation}
      variables={{ applicationId, noShow: cause === 'noShow', reason }}
      title={t('manageJob.release.title', { name })}
      message={t('manageJob.release.message')}
      confirmLabel={t('manageJob.release.confirm')}
      onClose={onClose}
    >
      {isShiftInProgress && (
        <ChipGroup
          label={t('manageJob.release.cause')}
          options={CAUSES.map((value) => ({ value, label: t(`manageJob.release.${value}.label`) }))}
          value={cause}
          onChange={setCause}
          hint={t(`manageJob.release.${cause}.hint`)}
        />
      )}
      <TextField
        isInSheet
        label={t('manageJob.release.reason')}
        hint={t('manageJob.release.reasonHint')}
        value={reason}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
        onChangeText={(text) => saveDraft({ reason: text })}
      />
    </MutationSheet>
  );
};

export default ReleaseTeacherSheet;

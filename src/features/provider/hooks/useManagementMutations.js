import { useTranslation } from 'react-i18next';

import { useServices } from '../../../common/hooks/useServices';
import { showToast } from '../../../common/utils/toast';
import { useJobMutation } from '../../jobs/hooks/useJobMutation';
import { managementApi } from '../api/managementApi';

export const useRebuildShortlist = () =>
  useJobMutation({ mutationFn: managementApi.rebuildShortlist, meta: { showsErrorInline: true } });

export const useInviteTeachers = () => {
  const { t } = useTranslation();

  return useJobMutation({
    mutationFn: managementApi.inviteTeachers,
    // The server skips teachers who can no longer be invited.
    onSuccess: ({ items }) =>
      showToast(
        items.length > 0
          ? { message: t('manageJob.invite.sent', { count: items.length }) }
          : { tone: 'warning', message: t('manageJob.invite.noneSent') },
      ),
  });
};

export const useConfirmApplication = (teacher) => {
  const { t } = useTranslation();
  const { haptics } = useServices();

  return useJobMutation({
    mutationFn: managementApi.confirmApplication,
    onSuccess: () => {
      haptics.playSuccess();
      showToast({ message: t('manageJob.confirm.done', { name: teacher.displayName }) });
    },
  });
};

/** A write made from a sheet, which shows a refusal itself and closes on success. */
export const useSheetMutation = (mutationFn, { successMessage, onClose }) =>
  useJobMutation({
    mutationFn,
    meta: { showsErrorInline: true },
    onSuccess: () => {
      showToast({ message: successMessage });
      onClose();
    },
  });

export const useCompleteJob = () => {
  const { t } = useTranslation();

  return useJobMutation({
    mutationFn: managementApi.completeJob,
    onSuccess: () => showToast({ message: t('manageJob.complete.done') }),
  });
};

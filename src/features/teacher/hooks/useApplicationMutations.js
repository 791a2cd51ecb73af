import { useJobMutation } from '../../jobs/hooks/useJobMutation';
import { teacherApi } from '../api/teacherApi';

export const useApplyForJob = () => useJobMutation({ mutationFn: teacherApi.applyForJob });

export const useAcceptInvitation = () =>
  useJobMutation({ mutationFn: teacherApi.acceptInvitation });

export const useDeclineInvitation = () =>
  useJobMutation({ mutationFn: teacherApi.declineInvitation, meta: { showsErrorInline: true } });

export const useWithdrawApplication = () =>
  useJobMutation({ mutationFn: teacherApi.withdrawApplication, meta: { showsErrorInline: true } });

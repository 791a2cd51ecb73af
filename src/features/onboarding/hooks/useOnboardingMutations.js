import { sessionApi } from '../../../common/api/sessionApi';
import { useUserMutation } from '../../account/hooks/useUserMutation';
import { onboardingApi } from '../api/onboardingApi';
import { ONBOARDING_FLOWS } from '../onboardingFlows';
import { useOnboardingDraft } from './useOnboardingDraft';

// An earlier submission can succeed on the server after its request timed out.
const recoverOnboardedUser = (error) => {
  if (error.code !== 'already_onboarded') throw error;
  return sessionApi.getCurrentUser();
};

export const useSubmitOnboarding = ({ flowName, invitation }) => {
  const { clearDraft } = useOnboardingDraft();

  return useUserMutation({
    mutationFn: (values) =>
      ONBOARDING_FLOWS[flowName].submitValues(values, invitation).catch(recoverOnboardedUser),
    onSettled: (user) => {
      if (user) clearDraft();
    },
    meta: { showsErrorInline: true },
  });
};

export const useResubmitProfile = () =>
  useUserMutation({ mutationFn: onboardingApi.resubmitProfile });

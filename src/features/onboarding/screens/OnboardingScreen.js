import OnboardingSteps from '../components/OnboardingSteps';
import RoleChoice from '../components/RoleChoice';
import { ROLE_CHOICE_INDEX, useOnboardingDraft } from '../hooks/useOnboardingDraft';

// The step is in the draft and not in navigation state, so it survives a restart.
const OnboardingScreen = () =>
  useOnboardingDraft().stepIndex === ROLE_CHOICE_INDEX ? <RoleChoice /> : <OnboardingSteps />;

export default OnboardingScreen;

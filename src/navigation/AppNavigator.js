import { useNavigationContainerRef } from '@react-navigation/native';

import ErrorBoundary from '../common/components/ErrorBoundary';
import { useCurrentUser } from '../common/hooks/useCurrentUser';
import { useSessionToken } from '../common/hooks/useSessionToken';
import AccountLoadingScreen from '../features/auth/screens/AccountLoadingScreen';
import AuthNavigator from './AuthNavigator';
import NavigationRoot from './NavigationRoot';
import OnboardingNavigator from './OnboardingNavigator';
import ProviderNavigator from './ProviderNavigator';
import StatusNavigator from './StatusNavigator';
import TeacherNavigator from './TeacherNavigator';
import { useJobLinks } from './useJobLinks';
import VerifierNavigator from './VerifierNavigator';

const NAVIGATORS = {
  auth: AuthNavigator,
  loading: AccountLoadingScreen,
  onboarding: OnboardingNavigator,
  status: StatusNavigator,
  teacher: TeacherNavigator,
  provider_admin: ProviderNavigator,
  verifier: VerifierNavigator,
};

const getNavigatorKey = (token, user) => {
  if (!token) return 'auth';
  if (!user) return 'loading';
  if (user.role === null && user.status !== 'suspended') return 'onboarding';
  return user.status === 'verified' ? user.role : 'status';
};

const AppNavigator = () => {
  const navigationRef = useNavigationContainerRef();
  const openPendingJob = useJobLinks(navigationRef);
  const navigatorKey = getNavigatorKey(useSessionToken(), useCurrentUser());
  const Navigator = NAVIGATORS[navigatorKey];

  // The key discards the previous navigator's state, and makes `onReady` fire for each navigator.
  return (
    <ErrorBoundary key={navigatorKey}>
      <NavigationRoot ref={navigationRef} onReady={openPendingJob}>
        <Navigator />
      </NavigationRoot>
    </ErrorBoundary>
  );
};

export default AppNavigator;

import { createStackNavigator } from '@react-navigation/stack';

import { useCurrentUserQuery } from '../common/hooks/useCurrentUser';
import AccountScreen from '../features/account/screens/AccountScreen';
import DetailsScreen from '../features/account/screens/DetailsScreen';
import PendingScreen from '../features/onboarding/screens/PendingScreen';
import RejectedScreen from '../features/onboarding/screens/RejectedScreen';
import SuspendedScreen from '../features/onboarding/screens/SuspendedScreen';
import { renderAccountScreens } from './accountRoutes';
import { useStackOptions } from './stackOptions';

const POLL_INTERVAL_MS = 5000;
const SCREEN_BY_STATUS = {
  pending: PendingScreen,
  rejected: RejectedScreen,
  suspended: SuspendedScreen,
};

const Stack = createStackNavigator();

const StatusNavigator = () => {
  const { data: user } = useCurrentUserQuery({ refetchInterval: POLL_INTERVAL_MS });

  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Status" component={SCREEN_BY_STATUS[user.status]} />
      <Stack.Screen name="Details" component={DetailsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      {renderAccountScreens(Stack)}
    </Stack.Navigator>
  );
};

export default StatusNavigator;

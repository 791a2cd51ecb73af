import { createStackNavigator } from '@react-navigation/stack';

import PrivacyNoticeScreen from '../features/account/screens/PrivacyNoticeScreen';
import { useStackOptions } from './stackOptions';

const Stack = createStackNavigator();

const OnboardingNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
  </Stack.Navigator>
);

export default OnboardingNavigator;

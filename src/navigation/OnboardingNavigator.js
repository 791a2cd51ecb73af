import { createStackNavigator } from '@react-navigation/stack';

import AboutScreen from '../features/account/screens/AboutScreen';
import AccountScreen from '../features/account/screens/AccountScreen';
import PrivacyNoticeScreen from '../features/account/screens/PrivacyNoticeScreen';
import OnboardingScreen from '../features/onboarding/screens/OnboardingScreen';
import { useStackOptions } from './stackOptions';

const Stack = createStackNavigator();

const OnboardingNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
  </Stack.Navigator>
);

export default OnboardingNavigator;

import { createStackNavigator } from '@react-navigation/stack';

import PrivacyNoticeScreen from '../features/account/screens/PrivacyNoticeScreen';
import CodeScreen from '../features/auth/screens/CodeScreen';
import WelcomeScreen from '../features/auth/screens/WelcomeScreen';
import { useStackOptions } from './stackOptions';

const Stack = createStackNavigator();

const AuthNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
    <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
  </Stack.Navigator>
);

export default AuthNavigator;

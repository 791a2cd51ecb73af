import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import ProfileScreen from '../features/account/screens/ProfileScreen';
import AuditLogScreen from '../features/verifier/screens/AuditLogScreen';
import PeopleScreen from '../features/verifier/screens/PeopleScreen';
import QueueScreen from '../features/verifier/screens/QueueScreen';
import ReviewScreen from '../features/verifier/screens/ReviewScreen';
import { renderAccountScreens } from './accountRoutes';
import { useStackOptions } from './stackOptions';
import { createTabOptions, useTabOptions } from './tabOptions';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const VerifierTabs = () => {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen
        name="Queue"
        component={QueueScreen}
        options={createTabOptions({ title: t('verifier.queue.tab'), icon: 'shield-checkmark' })}
      />
      <Tab.Screen
        name="People"
        component={PeopleScreen}
        options={createTabOptions({ title: t('verifier.people.title'), icon: 'people' })}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions({ title: t('account.profile.title'), icon: 'person' })}
      />
    </Tab.Navigator>
  );
};

const VerifierNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name="Tabs" component={VerifierTabs} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    {renderAccountScreens(Stack)}
  </Stack.Navigator>
);

export default VerifierNavigator;

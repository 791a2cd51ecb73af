import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import ProfileScreen from '../features/account/screens/ProfileScreen';
import HoursScreen from '../features/jobs/screens/HoursScreen';
import RealtimeProvider from '../features/notifications/components/RealtimeProvider';
import AlertsScreen from '../features/notifications/screens/AlertsScreen';
import CheckRecordScreen from '../features/provider/screens/CheckRecordScreen';
import JobQuestionsScreen from '../features/provider/screens/JobQuestionsScreen';
import ManageJobScreen from '../features/provider/screens/ManageJobScreen';
import PostJobReviewScreen from '../features/provider/screens/PostJobReviewScreen';
import PostJobRoleScreen from '../features/provider/screens/PostJobRoleScreen';
import PostJobWhenScreen from '../features/provider/screens/PostJobWhenScreen';
import ProviderJobsScreen from '../features/provider/screens/ProviderJobsScreen';
import TeacherPreferencesScreen from '../features/provider/screens/TeacherPreferencesScreen';
import TeamScreen from '../features/provider/screens/TeamScreen';
import { renderAccountScreens } from './accountRoutes';
import { getJobRouteId, useStackOptions } from './stackOptions';
import { createTabOptions, useTabOptions } from './tabOptions';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

const ProviderTabs = () => {
  const { t } = useTranslation();

  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen
        name="Jobs"
        component={ProviderJobsScreen}
        options={createTabOptions({ title: t('provider.jobs.title'), icon: 'briefcase' })}
      />
      <Tab.Screen
        name="Team"
        component={TeamScreen}
        options={createTabOptions({ title: t('team.title'), icon: 'people' })}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions({ title: t('account.profile.title'), icon: 'business' })}
      />
    </Tab.Navigator>
  );
};

const ProviderNavigator = () => (
  <RealtimeProvider>
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={ProviderTabs} />
      <Stack.Screen name="PostJobWhen" component={PostJobWhenScreen} />
      <Stack.Screen name="PostJobRole" component={PostJobRoleScreen} />
      <Stack.Screen name="PostJobReview" component={PostJobReviewScreen} />
      <Stack.Screen name="Job" component={ManageJobScreen} getId={getJobRouteId} />
      <Stack.Screen name="JobQuestions" component={JobQuestionsScreen} />
      <Stack.Screen name="CheckRecord" component={CheckRecordScreen} />
      <Stack.Screen name="TeacherPreferences" component={TeacherPreferencesScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Hours" component={HoursScreen} />
      {renderAccountScreens(Stack)}
    </Stack.Navigator>
  </RealtimeProvider>
);

export default ProviderNavigator;

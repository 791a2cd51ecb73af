import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';

import ProfileScreen from '../features/account/screens/ProfileScreen';
import HoursScreen from '../features/jobs/screens/HoursScreen';
import RealtimeProvider from '../features/notifications/components/RealtimeProvider';
import { useUnreadCount } from '../features/notifications/hooks/useUnreadCount';
import AlertsScreen from '../features/notifications/screens/AlertsScreen';
import AvailabilityScreen from '../features/teacher/screens/AvailabilityScreen';
import BookingsScreen from '../features/teacher/screens/BookingsScreen';
import JobScreen from '../features/teacher/screens/JobScreen';
import NearbyJobsScreen from '../features/teacher/screens/NearbyJobsScreen';
import { renderAccountScreens } from './accountRoutes';
import { getJobRouteId, useStackOptions } from './stackOptions';
import { createTabOptions, useTabOptions } from './tabOptions';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const TeacherTabs = () => {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen
        name="Jobs"
        component={NearbyJobsScreen}
        options={createTabOptions({ title: t('teacher.tabs.jobs'), icon: 'briefcase' })}
      />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={createTabOptions({ title: t('bookings.title'), icon: 'calendar' })}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={createTabOptions({
          title: t('teacher.tabs.alerts'),
          icon: 'notifications',
          badgeCount: unreadCount,
        })}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions({ title: t('teacher.tabs.profile'), icon: 'person' })}
      />
    </Tab.Navigator>
  );
};

const TeacherNavigator = () => (
  <RealtimeProvider>
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TeacherTabs} />
      <Stack.Screen name="Job" component={JobScreen} getId={getJobRouteId} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="Hours" component={HoursScreen} />
      {renderAccountScreens(Stack)}
    </Stack.Navigator>
  </RealtimeProvider>
);

export default TeacherNavigator;

import { createStackNavigator } from '@react-navigation/stack';
import { Text } from 'react-native';

import { getJobRouteId, useStackOptions } from '../src/navigation/stackOptions';

const Stack = createStackNavigator();

const JobScreen = ({ route }) => <Text>Job {route.params.jobId}</Text>;

/** Replaces a role's navigator with one whose first screen shows `title`. */
export const createFakeNavigator = (title, { hasJobRoute = false } = {}) => {
  const HomeScreen = () => <Text>{title}</Text>;

  const FakeNavigator = () => (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Home" component={HomeScreen} />
      {hasJobRoute && <Stack.Screen name="Job" component={JobScreen} getId={getJobRouteId} />}
    </Stack.Navigator>
  );

  return FakeNavigator;
};

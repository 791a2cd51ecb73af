import { createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { waitFor } from '@testing-library/react-native';

import { useCurrentUser } from '../src/common/hooks/useCurrentUser';
import { useSessionToken } from '../src/common/hooks/useSessionToken';
import NavigationRoot from '../src/navigation/NavigationRoot';
import { advanceTime, renderWithProviders } from './renderWithProviders';

const Stack = createStackNavigator();

const EmptyScreen = () => null;

// As in the app, a signed-in screen is mounted only while there is a current user.
const SignedInGuard = ({ children }) => {
  const token = useSessionToken();
  const user = useCurrentUser();

  return token && user ? children : null;
};

/**
 * Renders `Screen` as the route `Subject`, above a route `Previous`. `routeNames` lists the other
 * routes that it navigates to, and `getCurrentRoute()` returns the focused `{ name, params }`.
 */
export const renderScreen = async (Screen, { user, services, params, routeNames = [] } = {}) => {
  const navigationRef = createNavigationContainerRef();
  const navigator = (
    <NavigationRoot
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Subject" component={Screen} />
        {['Previous', ...routeNames].map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );

  const result = await renderWithProviders(
    user ? <SignedInGuard>{navigator}</SignedInGuard> : navigator,
    { user, services },
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await advanceTime(0);

  return { ...result, getCurrentRoute: () => navigationRef.getCurrentRoute() };
};

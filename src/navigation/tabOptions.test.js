import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderScreen } from '../../test/renderScreen';
import { createTabOptions, useTabOptions } from './tabOptions';

const Tab = createBottomTabNavigator();

const Tabs = ({ route }) => (
  <Tab.Navigator screenOptions={useTabOptions()}>
    <Tab.Screen
      name="Alerts"
      component={View}
      options={createTabOptions({ title: 'Alerts', icon: 'notifications', ...route.params })}
    />
  </Tab.Navigator>
);

describe('createTabOptions', () => {
  it.each([
    [0, 'Alerts'],
    [2, 'Alerts, 2 unread'],
  ])('labels a tab with badgeCount %i as %j', async (badgeCount, expectedLabel) => {
    await renderScreen(Tabs, { params: { badgeCount } });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('caps the badge at 99', async () => {
    await renderScreen(Tabs, { params: { badgeCount: 120 } });

    expect(screen.getByText('99+', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

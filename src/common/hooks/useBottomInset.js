import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom safe area that a screen must clear: 0 above a tab bar, which clears it already. */
export const useBottomInset = () => {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();

  return tabBarHeight ? 0 : insets.bottom;
};

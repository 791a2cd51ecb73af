import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import SheetProvider from '../common/components/SheetProvider';
import { useTheme } from '../theme';

const createNavigationTheme = ({ colorScheme, colors }) => ({
  ...DefaultTheme,
  dark: colorScheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
});

/** The themed navigation container. Sheets mount inside it, so they unmount with its screens. */
const NavigationRoot = ({ children, ...containerProps }) => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
};

export default NavigationRoot;

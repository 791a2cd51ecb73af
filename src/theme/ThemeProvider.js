import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { getColors } from './colors';

const ThemeContext = createContext(null);

export const ThemeProvider = ({ role, children }) => {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(
    () => ({ colorScheme, colors: getColors(colorScheme, role) }),
    [colorScheme, role],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);

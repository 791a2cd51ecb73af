import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The largest font scale of the text below it, or undefined for no limit. */
export const MaxFontScaleContext = createContext(undefined);

export const useFontScale = () => {
  const maxFontScale = useContext(MaxFontScaleContext) ?? Infinity;

  return Math.min(useWindowDimensions().fontScale, maxFontScale);
};

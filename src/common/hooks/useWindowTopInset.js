import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The part of the top safe area that the Offline banner clears for the screens below it. */
export const ConsumedTopInsetContext = createContext(0);

/** The top safe area of a full-screen modal, which covers the Offline banner too. */
export const useWindowTopInset = () =>
  useSafeAreaInsets().top + useContext(ConsumedTopInsetContext);

import { render } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import SheetProvider from '../src/common/components/SheetProvider';
import ToastHost from '../src/common/components/ToastHost';
import { ServicesContext } from '../src/common/hooks/useServices';
import { ThemeProvider } from '../src/theme';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders a component that needs no navigator, store or API. */
export const renderComponent = (element, { services } = {}) => {
  const allServices = { SheetTextInput: TextInput, ...services };

  const Providers = ({ children }) => (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <ServicesContext value={allServices}>
          <ThemeProvider>
            <SheetProvider>{children}</SheetProvider>
            <ToastHost />
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );

  return render(element, { wrapper: Providers });
};

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds `registerSheet()`, which returns the function to call when that sheet closes. */
export const RegisterSheetContext = createContext(null);

/** Hosts every `Sheet`, and hides `children` from TalkBack while one is open. */
const SheetProvider = ({ children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would re-parent every screen when it gains an accessibility prop.
          collapsable={false}
          // Android ignores the sheet's `accessibilityViewIsModal`.
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default SheetProvider;

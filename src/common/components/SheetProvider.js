import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Holds `registerSheet()`, which returns the function to call when that sheet closes. */
export const RegisterSheetContext = createContext(null);

/** The height available to a sheet, which excludes the Offline banner. */
export const SheetHostHeightContext = createContext(null);

/** Hosts every `Sheet`, and hides `children` from TalkBack while one is open. */
const SheetProvider = ({ children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  const [hostHeight, setHostHeight] = useState(windowHeight);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <SheetHostHeightContext value={hostHeight}>
        <BottomSheetModalProvider>
          <View
            // A flattened view would re-parent every screen when it gains an accessibility prop.
            collapsable={false}
            // Android ignores the sheet's `accessibilityViewIsModal`.
            importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            onLayout={(event) => setHostHeight(event.nativeEvent.layout.height)}
            style={styles.content}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </SheetHostHeightContext>
    </RegisterSheetContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default SheetProvider;

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { ConsumedTopInsetContext } from '../hooks/useWindowTopInset';
import OfflineBanner from './OfflineBanner';

/** While offline, shows the banner above `children`. It consumes their top safe-area inset. */
const OfflineLayout = ({ children }) => {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const consumedTopInset = isOnline ? 0 : insets.top;
  const contentInsets = useMemo(
    () => ({ ...insets, top: insets.top - consumedTopInset }),
    [consumedTopInset, insets],
  );

  return (
    <View style={[styles.layout, { backgroundColor: colors.background }]}>
      {!isOnline && (
        <View style={{ paddingTop: insets.top }}>
          <OfflineBanner />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        <ConsumedTopInsetContext value={consumedTopInset}>
          <View style={styles.layout}>{children}</View>
        </ConsumedTopInsetContext>
      </SafeAreaInsetsContext>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1 },
});

export default OfflineLayout;

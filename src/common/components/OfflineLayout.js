import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';
import { useIsOnline } from '../hooks/useIsOnline';
import OfflineBanner from './OfflineBanner';

/** While offline, shows the banner above `children`. It consumes their top safe-area inset. */
const OfflineLayout = ({ children }) => {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );

  return (
    <View style={[styles.layout, { backgroundColor: colors.background }]}>
      {!isOnline && (
        <View style={{ paddingTop: insets.top }}>
          <OfflineBanner />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        <View style={styles.layout}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1 },
});

export default OfflineLayout;

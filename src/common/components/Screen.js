import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, spacing, useTheme } from '../../theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { useRefreshControl } from '../hooks/useRefreshControl';

// Keeps the focused field's border and its error message visible below the caret.
const CARET_OFFSET = 56;

/**
 * The root of every screen. Scrollable content is padded and spaced. With `isScrollable` false,
 * `children` fill the space without padding, which suits `PagedList`.
 */
const Screen = ({ header, footer, children, isScrollable = true, onRefresh }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerInset = Math.max(bottomInset - spacing.md, 0);

  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{header}</MaxFontScaleContext>
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            !header && styles.contentWithoutHeader,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
          bottomOffset={CARET_OFFSET + (footer ? footerHeight - footerInset : 0)}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight + footerInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            {
              paddingBottom: spacing.md + footerInset,
              backgroundColor: colors.surface,
              borderTopColor: colors.divider,
            },
          ]}
        >
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  contentWithoutHeader: { paddingTop: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});

export default Screen;

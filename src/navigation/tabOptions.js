import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Text from '../common/components/Text';
import { formatBadgeCount } from '../common/utils/formatters';
import i18n from '../i18n';
import { spacing, typography, useTheme } from '../theme';

const TAB_BAR_HEIGHT = 62;
// Four labels at a larger scale do not fit a screen that is 320 points wide.
const MAX_LABEL_SCALE = 1.2;

const renderLabel = ({ focused, children }) => (
  <Text
    variant="badge"
    color={focused ? 'accent' : 'textMuted'}
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={MAX_LABEL_SCALE}
    style={styles.label}
  >
    {children}
  </Text>
);

/** The `screenOptions` of every bottom tab navigator. */
export const useTabOptions = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarLabel: renderLabel,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.danger, color: colors.onAccent }],
  };
};

/** The `options` of one tab. `icon` is the name of a filled Ionicon that has an outline variant. */
export const createTabOptions = ({ title, icon, badgeCount = 0 }) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => (
    <Ionicons aria-hidden name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
  ...(badgeCount > 0 && {
    tabBarBadge: formatBadgeCount(badgeCount),
    tabBarAccessibilityLabel: i18n.t('common.labelWithUnreadCount', {
      label: title,
      count: badgeCount,
    }),
  }),
});

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs / 2 },
  label: { fontFamily: typography.label.fontFamily, letterSpacing: -0.1 },
  badge: { fontFamily: typography.badge.fontFamily, fontSize: 11 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { opacity, radius, sizes, spacing, useTheme } from '../../theme';
import { formatBadgeCount } from '../utils/formatters';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** `label` is the accessible name, and `badgeCount` is a number of unread items. */
const IconButton = ({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isTinted = false,
  color = isTinted ? 'accent' : 'text',
  isDisabled = false,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      aria-label={hasBadge ? t('common.labelWithUnreadCount', { label, count: badgeCount }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isTinted && { backgroundColor: colors.accentSoft },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
      {hasBadge && (
        <View
          style={[styles.badge, { backgroundColor: colors.danger, borderColor: colors.background }]}
        >
          <Text variant="badge" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
  },
  disabled: { opacity: opacity.disabled },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});

export default IconButton;

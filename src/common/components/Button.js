import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSoft', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerSoft: { background: 'dangerSoft', foreground: 'danger' },
  text: { foreground: 'accent' },
};
const DISABLED_COLORS = { background: 'divider', foreground: 'textMuted' };

/** `variant` is a key of `VARIANT_COLORS`, and `size` is regular or compact. */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) => {
  const { colors } = useTheme();
  const { background, foreground } =
    isDisabled && !isLoading ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isFilled = variant !== 'text';
  const isRegular = isFilled && size === 'regular';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isRegular && styles.regular,
        isFilled && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon ? <Icon isInline name={icon} color={foreground} /> : null}
        <Text
          variant={isRegular ? 'bodyStrong' : 'labelStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.control },
  filled: { paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});

export default Button;

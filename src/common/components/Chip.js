import { StyleSheet } from 'react-native';

import { opacity, radius, sizes, spacing, useTheme } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

/** `role` is checkbox, radio, or button for a chip that has no selected state. */
const Chip = ({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) => {
  const { colors } = useTheme();

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  disabled: { opacity: opacity.disabled },
});

export default Chip;

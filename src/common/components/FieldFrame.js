import { StyleSheet, View } from 'react-native';

import { opacity, radius, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';

const getBorderColor = ({ hasError, isFocused }) => {
  if (hasError) return 'danger';
  return isFocused ? 'accent' : 'outline';
};

/** The bordered box that text fields and picker fields share. */
const FieldFrame = ({ icon, hasError, isFocused, isDisabled, children }) => {
  const { colors } = useTheme();
  const borderColor = colors[getBorderColor({ hasError, isFocused })];

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        isDisabled && styles.disabled,
      ]}
    >
      {icon ? (
        <View style={styles.icon}>
          <Icon name={icon} color="textMuted" />
        </View>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  disabled: { opacity: opacity.disabled },
});

export default FieldFrame;

import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** `tone` is neutral, accent, success, warning or danger. */
const Badge = ({ label, icon, tone = 'neutral' }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon ? <Icon isInline name={icon} size={13} color={tone} /> : null}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});

export default Badge;

import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import FormField from './FormField';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Checkbox = ({ label, value, onChange, error }) => {
  const uncheckedColor = error ? 'danger' : 'outline';

  return (
    <FormField error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={28}
          color={value ? 'accent' : uncheckedColor}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </FormField>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, marginTop: spacing.xs },
});

export default Checkbox;

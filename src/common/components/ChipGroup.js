import { StyleSheet, View } from 'react-native';

import Chip from './Chip';
import FormField from './FormField';

/** With `isMultiple`, `value` is an array, and `onChange` receives it in the order of `options`. */
const ChipGroup = ({
  label,
  accessibilityLabel = label,
  options,
  value,
  onChange,
  isMultiple = false,
  isDisabled = false,
  error,
  hint,
  chipStyle,
  rowStyle,
}) => {
  const isSelected = (option) =>
    isMultiple ? value.includes(option.value) : value === option.value;

  const getToggledValues = (toggledOption) =>
    options
      .filter((option) => (option === toggledOption ? !isSelected(option) : isSelected(option)))
      .map((option) => option.value);

  return (
    <FormField label={label} error={error} hint={hint}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={accessibilityLabel}
        style={[styles.chips, rowStyle]}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            accessibilityLabel={option.accessibilityLabel}
            isSelected={isSelected(option)}
            isDisabled={isDisabled || option.isDisabled}
            onPress={() => onChange(isMultiple ? getToggledValues(option) : option.value)}
            style={chipStyle}
          />
        ))}
      </View>
    </FormField>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

export default ChipGroup;

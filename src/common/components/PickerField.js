import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useServices } from '../hooks/useServices';
import FieldFrame from './FieldFrame';
import FormField from './FormField';
import Text from './Text';
import Touchable from './Touchable';

/** The base of `DateField` and `TimeField`. The picker opens at `defaultValue` while `value` is empty. */
const PickerField = ({
  label,
  icon,
  value,
  defaultValue,
  placeholder,
  formatValue,
  onChange,
  error,
  hint,
  isDisabled = false,
  style,
  ...pickerProps
}) => {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const displayValue = value ? formatValue(value) : placeholder;

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const confirmValue = (pickedValue) => {
    setIsOpen(false);
    onChange(pickedValue);
  };

  return (
    <View style={style}>
      <FormField label={label} error={error} hint={hint}>
        <Touchable
          aria-label={t('common.labelWithValue', { label, value: displayValue })}
          disabled={isDisabled}
          onPress={openPicker}
        >
          <FieldFrame
            icon={icon}
            hasError={Boolean(error)}
            isFocused={isOpen}
            isDisabled={isDisabled}
          >
            <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
              {displayValue}
            </Text>
          </FieldFrame>
        </Touchable>
      </FormField>
      {isOpen && (
        <DateTimePicker
          title={label}
          value={value || defaultValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  value: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});

export default PickerField;

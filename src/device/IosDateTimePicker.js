import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import PickerModal from './PickerModal';
import { formatPickerValue, getNativePickerProps } from './pickerValues';

/** UIDatePicker displays an out-of-range value as the nearest limit, and emits no change. */
const clampValue = ({ value, minimumDate, maximumDate }) => {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
};

const IosDateTimePicker = ({ mode, title, onConfirm, onCancel, ...valueProps }) => {
  const { colors, colorScheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(clampValue(valueProps));

  return (
    <PickerModal title={title} onConfirm={() => onConfirm(selectedValue)} onCancel={onCancel}>
      <NativeDateTimePicker
        {...getNativePickerProps({ ...valueProps, mode, value: selectedValue })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-NZ"
        accentColor={colors.accent}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setSelectedValue(formatPickerValue(mode, date))}
        style={styles.picker}
      />
    </PickerModal>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default IosDateTimePicker;

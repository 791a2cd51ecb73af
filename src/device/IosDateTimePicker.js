import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { clampDate } from '../common/utils/dates';
import { useTheme } from '../theme';
import PickerModal from './PickerModal';
import { formatPickerValue, getNativePickerProps } from './pickerValues';

const IosDateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const { colors, colorScheme } = useTheme();
  // UIDatePicker displays an out-of-range value as the nearest limit, and emits no change.
  const [selectedValue, setSelectedValue] = useState(clampDate(value, minimumDate, maximumDate));

  return (
    <PickerModal title={title} onConfirm={() => onConfirm(selectedValue)} onCancel={onCancel}>
      <NativeDateTimePicker
        {...getNativePickerProps({ mode, value: selectedValue, minimumDate, maximumDate })}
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

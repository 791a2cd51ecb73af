import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPickerValue, getNativePickerProps } from './pickerValues';

/**
 * Uses the imperative API, because the library's component resets the open dialog whenever a
 * callback prop changes identity.
 */
const AndroidDateTimePicker = ({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) => {
  const confirmDate = useEffectEvent((date) => onConfirm(formatPickerValue(mode, date)));
  const cancelSelection = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativePickerProps({ mode, value, minimumDate, maximumDate }),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, minimumDate, maximumDate]);

  return null;
};

export default AndroidDateTimePicker;

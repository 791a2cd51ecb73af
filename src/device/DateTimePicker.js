import { Platform } from 'react-native';

import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

const DateTimePicker = (pickerProps) =>
  Platform.OS === 'android' ? (
    <AndroidDateTimePicker {...pickerProps} />
  ) : (
    <IosDateTimePicker {...pickerProps} />
  );

export default DateTimePicker;

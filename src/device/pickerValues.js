import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// The native pickers work in the phone's time zone, so both conversions use local fields.

// Has no daylight-saving transition, so every time of day exists on it.
const REFERENCE_DATE = '2001-01-01';

const parsePickerValue = (mode, value) =>
  parseISO(mode === 'time' ? `${REFERENCE_DATE}T${value}` : value);

export const formatPickerValue = (mode, date) =>
  lightFormat(date, mode === 'time' ? 'HH:mm' : 'yyyy-MM-dd');

export const getNativePickerProps = ({ mode, value, minimumDate, maximumDate }) => ({
  mode,
  value: parsePickerValue(mode, value),
  minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
});

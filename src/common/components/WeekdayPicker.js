import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatWeekday } from '../utils/formatters';
import ChipGroup from './ChipGroup';

const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday),
  accessibilityLabel: formatWeekday(weekday, { pattern: 'EEEE' }),
}));

/** A `ChipGroup` whose `value` is an array of weekdays, where 1 is Monday and 7 is Sunday. */
const WeekdayPicker = (chipGroupProps) => (
  <ChipGroup isMultiple options={WEEKDAY_OPTIONS} chipStyle={styles.chip} {...chipGroupProps} />
);

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.xs },
});

export default WeekdayPicker;

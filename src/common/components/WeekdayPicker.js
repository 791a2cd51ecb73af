import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { formatWeekday } from '../utils/formatters';
import ChipGroup from './ChipGroup';

// The narrowest window that fits seven touch targets. Below it, the weekend wraps.
const MIN_SINGLE_ROW_WIDTH = 360;
const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  value: weekday,
  label: formatWeekday(weekday),
  accessibilityLabel: formatWeekday(weekday, { pattern: 'EEEE' }),
}));

/** A `ChipGroup` whose `value` is an array of weekdays, where 1 is Monday and 7 is Sunday. */
const WeekdayPicker = (chipGroupProps) => {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  return (
    <ChipGroup
      isMultiple
      options={WEEKDAY_OPTIONS}
      chipStyle={!isLargeText && styles.chip}
      rowStyle={width >= MIN_SINGLE_ROW_WIDTH * fontScale && styles.singleRow}
      {...chipGroupProps}
    />
  );
};

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.xs },
  singleRow: { justifyContent: 'space-between', columnGap: 0 },
});

export default WeekdayPicker;

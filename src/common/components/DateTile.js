import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { formatDate, formatLongDate } from '../utils/formatters';
import Text from './Text';

const LINES = [
  { pattern: 'EEE', variant: 'badge' },
  { pattern: 'd', variant: 'numeral' },
  { pattern: 'MMM', variant: 'badge' },
];

/** `date` is `YYYY-MM-DD`. */
const DateTile = ({ date, isToday = false }) => {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={formatLongDate(date)}
      style={[styles.tile, { backgroundColor: isToday ? colors.accent : colors.accentSoft }]}
    >
      {LINES.map(({ pattern, variant }) => (
        <Text
          key={pattern}
          variant={variant}
          color={isToday ? 'onAccent' : 'accent'}
          maxFontSizeMultiplier={1.5}
        >
          {formatDate(date, { pattern })}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    minWidth: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});

export default DateTile;

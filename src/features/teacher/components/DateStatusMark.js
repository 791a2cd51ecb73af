import { StyleSheet, View } from 'react-native';

import Text from '../../../common/components/Text';
import { radius, useTheme } from '../../../theme';

const STATUS_COLORS = {
  available: { background: 'successSoft', foreground: 'success' },
  away: { background: 'dangerSoft', foreground: 'danger' },
  booked: { background: 'accent', foreground: 'onAccent' },
  unavailable: { background: 'surface', foreground: 'text' },
  outOfRange: { background: 'surface', foreground: 'textMuted' },
};

/** Text drawn in the style of a date `status`, for both a calendar day and the legend. */
const DateStatusMark = ({ status, style, ...textProps }) => {
  const { colors } = useTheme();
  const { background, foreground } = STATUS_COLORS[status];

  return (
    <View style={[styles.mark, { backgroundColor: colors[background] }, style]}>
      <Text color={foreground} style={status === 'away' && styles.away} {...textProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  away: { textDecorationLine: 'line-through' },
});

export default DateStatusMark;

import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useIsLargeText } from '../hooks/useIsLargeText';

/** The main button, which fills the row, between optional buttons as wide as their labels. */
const ButtonRow = ({ leading, trailing, children }) => {
  const isStacked = useIsLargeText();

  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      {leading}
      <View style={!isStacked && styles.main}>{children}</View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { columnGap: spacing.md, rowGap: spacing.sm },
  row: { flexDirection: 'row' },
  main: { flex: 1 },
});

export default ButtonRow;

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

const MIN_MAIN_WIDTH = 140;

/** The main button, which fills the row, between optional buttons as wide as their labels. */
const ButtonRow = ({ leading, trailing, children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.main, { flexBasis: MIN_MAIN_WIDTH * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  main: { flexGrow: 1, flexShrink: 1 },
});

export default ButtonRow;

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useFontScale } from '../hooks/useFontScale';

/** Equal columns of fields or buttons, which stack when large text leaves them too narrow. */
const Columns = ({ minColumnWidth = 120, children }) => {
  const fontScale = useFontScale();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default Columns;

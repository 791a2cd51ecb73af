import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import Divider from './Divider';

/** One item of a virtualised list. Adjacent items together look like a `RowGroup`. */
const GroupedRow = ({ isFirst, isLast, children }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

export default GroupedRow;

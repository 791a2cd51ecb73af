import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Text from './Text';

/** `children`, such as a search field or filter chips, stay fixed below the title. */
const TabHeader = ({ eyebrow, title, trailing, children }) => (
  <View style={styles.header}>
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        {eyebrow ? (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});

export default TabHeader;

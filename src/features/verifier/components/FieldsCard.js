import { StyleSheet, View } from 'react-native';

import RowGroup from '../../../common/components/RowGroup';
import SectionLabel from '../../../common/components/SectionLabel';
import Text from '../../../common/components/Text';
import { spacing } from '../../../theme';
import { formatFieldName, formatFieldValue } from '../reviewLabels';

/** `fields` maps a field name to its raw value. Values can be selected, to paste into a register. */
const FieldsCard = ({ title, fields }) => (
  <>
    <SectionLabel>{title}</SectionLabel>
    <RowGroup>
      {Object.entries(fields).map(([field, value]) => (
        <View key={field} accessible style={styles.row}>
          <Text variant="secondary" color="textMuted">
            {formatFieldName(field)}
          </Text>
          <Text selectable variant="label" style={styles.value}>
            {formatFieldValue(field, value)}
          </Text>
        </View>
      ))}
    </RowGroup>
  </>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '100%' },
});

export default FieldsCard;

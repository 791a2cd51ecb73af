import { StyleSheet } from 'react-native';

import ListRow from '../../../common/components/ListRow';

/** A `ListRow` for a plain `Card`, which spaces its own children. */
const FactRow = (rowProps) => <ListRow style={styles.row} {...rowProps} />;

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});

export default FactRow;

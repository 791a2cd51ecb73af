import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import GroupedRow from './GroupedRow';
import SectionLabel from './SectionLabel';

/** `isFirst` and `isLast` give the position of `item` within its section. */
const PagedListRow = ({ item, renderItem, sectionTitle, isFirst, isLast, isGrouped }) => (
  <View style={[styles.row, (isLast || !isGrouped) && styles.spaced]}>
    {isFirst && sectionTitle ? <SectionLabel>{sectionTitle}</SectionLabel> : null}
    {isGrouped ? (
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        {renderItem({ item })}
      </GroupedRow>
    ) : (
      renderItem({ item })
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg },
  spaced: { paddingBottom: spacing.md },
});

export default memo(PagedListRow);

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

/** The loading state of grouped rows, as `SkeletonList` is of cards. */
const SkeletonRows = ({ count = 5 }) => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.states.loading')}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} borderRadius={radius.full} />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonRows;

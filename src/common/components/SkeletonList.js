import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Card from './Card';
import Skeleton from './Skeleton';

const SkeletonList = ({ count = 4 }) => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.states.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View style={styles.summary}>
            <Skeleton width={56} height={64} />
            <View style={styles.lines}>
              <Skeleton width="80%" />
              <Skeleton width="55%" height={12} />
              <Skeleton width="40%" height={12} />
            </View>
          </View>
          <Skeleton width="50%" height={24} />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonList;

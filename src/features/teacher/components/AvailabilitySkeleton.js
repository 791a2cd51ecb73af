import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../common/components/Skeleton';
import { radius, sizes, spacing } from '../../../theme';

const AvailabilitySkeleton = () => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={styles.blocks}
    >
      <Skeleton width="30%" />
      <Skeleton height={sizes.touchTarget} borderRadius={radius.full} />
      <Skeleton width="60%" />
      <Skeleton height={300} borderRadius={radius.card} />
      <Skeleton height={72} borderRadius={radius.card} />
    </View>
  );
};

const styles = StyleSheet.create({
  blocks: { gap: spacing.md, paddingTop: spacing.xs },
});

export default AvailabilitySkeleton;

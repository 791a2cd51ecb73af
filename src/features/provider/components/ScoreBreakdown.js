import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProgressBar from '../../../common/components/ProgressBar';
import Text from '../../../common/components/Text';
import { formatDistance } from '../../../common/utils/formatters';
import { spacing } from '../../../theme';

const ScoreBreakdown = ({ entry: { score, scoreParts, distanceKm } }) => {
  const { t } = useTranslation();

  const formatPart = ({ kind, points }) =>
    t(`manageJob.score.parts.${kind}`, {
      context: points === 0 ? 'none' : undefined,
      distance: formatDistance(distanceKm),
    });

  return (
    <>
      <Text variant="bodyStrong" color="success">
        {t('manageJob.score.total', { score })}
      </Text>
      {scoreParts.map((part) => (
        <View key={part.kind} accessible style={styles.part}>
          <View style={styles.labels}>
            <Text variant="secondary" style={styles.name}>
              {formatPart(part)}
            </Text>
            <Text variant="label" color="textMuted">
              {t('manageJob.score.points', { points: part.points, maxPoints: part.maxPoints })}
            </Text>
          </View>
          <ProgressBar percent={(100 * part.points) / part.maxPoints} color="success" />
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  part: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});

export default ScoreBreakdown;

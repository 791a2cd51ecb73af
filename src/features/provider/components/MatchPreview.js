import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Notice from '../../../common/components/Notice';
import Skeleton from '../../../common/components/Skeleton';
import Text from '../../../common/components/Text';
import { radius, spacing, useTheme } from '../../../theme';

const MIN_HEIGHT = 76;

/** `onApplySuggestion` receives the `kind` of a suggestion in the JobPreview. */
const MatchPreview = ({ query, onApplySuggestion }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isPaused) return <Notice tone="warning" message={t('postJob.matches.offline')} />;
  if (query.isPending) {
    return (
      <View accessible role="progressbar" aria-label={t('postJob.matches.loading')}>
        <Skeleton width="100%" height={MIN_HEIGHT} borderRadius={radius.card} />
      </View>
    );
  }
  if (query.isError) {
    return (
      <Notice
        tone="warning"
        message={t('postJob.matches.error')}
        action={{ label: t('common.actions.retry'), onPress: query.refetch }}
      />
    );
  }

  const { matchCount, suggestions } = query.data;

  if (matchCount === 0) {
    return (
      <>
        <Notice
          tone="warning"
          title={t('postJob.matches.noneTitle')}
          message={t('postJob.matches.noneMessage')}
        />
        {suggestions.map(({ kind, matchCount: count }) => (
          <Notice
            key={kind}
            icon="bulb"
            message={t(`postJob.suggestions.${kind}.message`, { count })}
            action={{
              label: t(`postJob.suggestions.${kind}.action`),
              onPress: () => onApplySuggestion(kind),
            }}
          />
        ))}
      </>
    );
  }

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.successSoft }]}>
      <Text variant="display" color="success">
        {matchCount.toLocaleString('en-NZ')}
      </Text>
      <View style={styles.text}>
        <Text variant="bodyStrong" color="success">
          {t('postJob.matches.title', { count: matchCount })}
        </Text>
        <Text variant="secondary" color="success">
          {t('postJob.matches.message')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});

export default MatchPreview;

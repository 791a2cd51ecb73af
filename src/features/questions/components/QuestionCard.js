import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';
import Card from '../../../common/components/Card';
import Text from '../../../common/components/Text';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { formatRelativeTime } from '../../../common/utils/formatters';
import { spacing, useTheme } from '../../../theme';

/** `children` are the actions under the answer. */
const QuestionCard = ({ question, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const user = useCurrentUser();
  const currentTime = useCurrentTime();
  const { text, answer, askedBy, askerName, pinned, hidden, createdAt } = question;
  const name =
    askedBy === user.id ? t('questions.asker.self') : (askerName ?? t('questions.asker.anonymous'));

  return (
    <Card style={styles.card}>
      <View style={styles.byline}>
        <Text variant="secondary" color="textMuted" style={styles.asker}>
          {t('questions.byline', { name, time: formatRelativeTime(createdAt, currentTime) })}
        </Text>
        <BadgeRow>
          {pinned && <Badge tone="accent" icon="bookmark" label={t('questions.badges.pinned')} />}
          {hidden && <Badge icon="eye-off" label={t('questions.badges.hidden')} />}
          {!answer && !hidden && <Badge tone="warning" label={t('questions.badges.unanswered')} />}
        </BadgeRow>
      </View>
      <Text variant="bodyStrong">{text}</Text>
      {answer ? (
        <View style={[styles.answer, { borderLeftColor: colors.accent }]}>
          <Text>{answer}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  asker: { flexShrink: 1 },
  answer: { paddingLeft: spacing.md, borderLeftWidth: 2 },
});

export default QuestionCard;

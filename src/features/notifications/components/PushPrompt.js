import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import IconButton from '../../../common/components/IconButton';
import Text from '../../../common/components/Text';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useFlag } from '../../../common/hooks/useFlag';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { spacing } from '../../../theme';
import { usePushPermission, useRequestPushPermission } from '../hooks/usePushPermission';

/** Gives the reason for notifications before the system's one-time prompt is shown. */
const PushPrompt = () => {
  const { t } = useTranslation();
  const { role, notifyPush } = useCurrentUser();
  const isOnline = useIsOnline();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const [isDismissed, dismissPrompt] = useFlag('pushPromptDismissed');

  if (permission !== 'undetermined' || !notifyPush || !isOnline || isDismissed) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{t('notifications.prompt.title')}</Text>
          <Text variant="secondary" color="textMuted">
            {t(`notifications.prompt.message.${role}`)}
          </Text>
        </View>
        <Button
          size="compact"
          variant="secondary"
          label={t('notifications.turnOn')}
          accessibilityLabel={t('notifications.turnOnLabel')}
          isLoading={requestPermission.isPending}
          onPress={requestPermission.mutate}
        />
      </View>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('notifications.prompt.dismiss')}
        onPress={dismissPrompt}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});

export default PushPrompt;

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getLastSavedAt } from '../../api/offlineCache';
import { MAX_BAR_FONT_SCALE, radius, sizes, spacing, useTheme } from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import { useSessionToken } from '../hooks/useSessionToken';
import { useToday } from '../hooks/useToday';
import { getZonedDate, getZonedTime } from '../utils/dates';
import { formatDate, formatTime } from '../utils/formatters';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const useOfflineMessage = () => {
  const { t } = useTranslation();
  const today = useToday();
  const isSignedIn = useSessionToken() !== null;
  const savedAt = getLastSavedAt(useQueryClient());
  if (!isSignedIn || !savedAt) return t('app.offline.banner');

  const savedDate = getZonedDate(savedAt);
  const time = formatTime(getZonedTime(savedAt));

  return savedDate === today
    ? t('app.offline.bannerWithTime', { time })
    : t('app.offline.bannerWithDate', { time, date: formatDate(savedDate) });
};

const OfflineBanner = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { connectivity } = useServices();
  const retry = useMutation({ mutationFn: () => connectivity.refreshStatus() });
  const message = useOfflineMessage();
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors.warningSoft }]}>
      <Icon name="cloud-offline" color="warning" />
      <Text
        role="alert"
        variant="label"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Touchable
        aria-label={t('app.offline.retryLabel')}
        aria-busy={retry.isPending}
        onPress={() => retry.mutate()}
        style={styles.retry}
      >
        {retry.isPending ? (
          <ActivityIndicator aria-hidden color={colors.warning} />
        ) : (
          <Text
            variant="labelStrong"
            color="warning"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.retryLabel}
          >
            {t('common.actions.retry')}
          </Text>
        )}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingLeft: 10, paddingVertical: spacing.sm },
  retry: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  retryLabel: { textDecorationLine: 'underline' },
});

export default OfflineBanner;

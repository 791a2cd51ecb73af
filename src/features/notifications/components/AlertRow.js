import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListRow from '../../../common/components/ListRow';
import Text from '../../../common/components/Text';
import { useIsLargeText } from '../../../common/hooks/useIsLargeText';
import { getZonedDate, getZonedTime } from '../../../common/utils/dates';
import { formatRelativeTime, formatTime } from '../../../common/utils/formatters';
import { radius, spacing, useTheme } from '../../../theme';

const ICONS_BY_KIND = {
  new_job: { icon: 'briefcase', tone: 'accent' },
  invited: { icon: 'mail', tone: 'warning' },
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  answered: { icon: 'chatbubble-ellipses', tone: 'accent' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  // This kind covers rejections and suspensions as well as approvals.
  verification: { icon: 'shield-half', tone: 'accent' },
  filled: { icon: 'people', tone: 'neutral' },
  reopened: { icon: 'refresh', tone: 'accent' },
  reminder: { icon: 'alarm', tone: 'warning' },
  applied: { icon: 'hand-right', tone: 'accent' },
  accepted: { icon: 'thumbs-up', tone: 'success' },
  declined: { icon: 'remove-circle', tone: 'neutral' },
  withdrawn: { icon: 'person-remove', tone: 'danger' },
  question: { icon: 'help-circle', tone: 'accent' },
};
// For a kind that the server added after this version of the app was installed.
const DEFAULT_ICON = { icon: 'notifications', tone: 'accent' };

const formatCreatedAt = (createdAt, currentTime, timeZone) =>
  getZonedDate(createdAt, timeZone) === getZonedDate(currentTime, timeZone)
    ? formatRelativeTime(createdAt, currentTime)
    : formatTime(getZonedTime(createdAt, timeZone));

const AlertRow = ({ notification, currentTime, timeZone, onOpen }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { kind, title, body, jobId, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = formatCreatedAt(createdAt, currentTime, timeZone);
  const labelKey = isUnread ? 'notifications.unreadRowLabel' : 'notifications.rowLabel';

  return (
    <ListRow
      {...(ICONS_BY_KIND[kind] ?? DEFAULT_ICON)}
      {...((isUnread || jobId) && {
        'aria-label': t(labelKey, { title, body, time }),
        onPress: () => onOpen(notification),
      })}
      title={title}
      hasChevron={false}
      accessory={isUnread && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    >
      <Text variant="secondary" color="textMuted" numberOfLines={isLargeText ? 8 : 4}>
        {body}
      </Text>
      <Text variant="badge" color="textMuted" style={styles.time}>
        {time}
      </Text>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  time: { marginTop: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});

export default AlertRow;

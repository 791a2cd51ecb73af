import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONE_ICONS } from '../utils/toneIcons';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** `action` holds `Button` props. A notice with the danger `tone` is announced. */
const Notice = ({ tone = 'accent', icon = TONE_ICONS[tone], title, message, action, style }) => {
  const { colors } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? clsx(title, message) : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }, style]}>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text variant="labelStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'secondary' : 'label'} color={tone}>
              {message}
            </Text>
          ) : null}
        </View>
        {action ? (
          <Button
            size="compact"
            variant={isAlert ? 'danger' : 'primary'}
            style={styles.action}
            {...action}
          />
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start' },
});

export default Notice;

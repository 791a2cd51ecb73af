import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, typography, useTheme } from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFontScale } from '../hooks/useFontScale';
import { TONE_ICONS } from '../utils/toneIcons';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

// Below this width for the icon and text, the action moves under them.
const MIN_BODY_WIDTH = 200;

/** `action` holds `Button` props. A notice with the danger `tone` is announced. */
const Notice = ({ tone = 'accent', icon = TONE_ICONS[tone], title, message, action, style }) => {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? clsx(title, message) : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }, style]}>
      <View style={[styles.body, { flexBasis: MIN_BODY_WIDTH * fontScale }]}>
        <View style={[styles.icon, { height: typography.label.lineHeight * fontScale }]}>
          <Icon name={icon} color={tone} />
        </View>
        <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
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
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  body: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 10 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
  action: { maxWidth: '100%', marginLeft: 'auto' },
});

export default Notice;

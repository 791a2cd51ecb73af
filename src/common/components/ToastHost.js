import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { radius, sizes, spacing, useTheme } from '../../theme';
import { TONE_ICONS } from '../utils/toneIcons';
import Icon from './Icon';
import Text from './Text';

/** Displays the messages of `showToast`. Mount it once, after every other view. */
const ToastHost = () => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const renderToast = ({ text1: message, props: { tone }, isVisible }) =>
    message ? (
      <View
        accessible
        role="status"
        aria-hidden={!isVisible}
        style={[
          styles.toast,
          {
            backgroundColor: colors[`${tone}Soft`],
            borderColor: colors[tone],
            boxShadow: `0 6px 16px ${colors.shadow}`,
          },
        ]}
      >
        <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
        <Text variant="label" color={tone} style={styles.message}>
          {message}
        </Text>
      </View>
    ) : null;

  return (
    <Toast type="themed" config={{ themed: renderToast }} topOffset={insets.top + spacing.sm} />
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Leaves the header's back and trailing buttons uncovered.
    marginHorizontal: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1 },
});

export default ToastHost;

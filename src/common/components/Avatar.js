import { Image, StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { formatInitials } from '../utils/formatters';
import Icon from './Icon';
import Text from './Text';

/** Decorative. The photo covers the initials, so they remain while it loads or if it fails. */
const Avatar = ({ name, uri, size = 44 }) => {
  const { colors } = useTheme();
  const initials = formatInitials(name ?? '');

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors.accentSoft }]}
    >
      {initials ? (
        <Text
          variant="bodyStrong"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="accent" />
      )}
      {uri ? (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
});

export default Avatar;

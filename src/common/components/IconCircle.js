import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import Icon from './Icon';

/** `tone` is accent, success, warning, danger or neutral. */
const IconCircle = ({ icon, tone = 'accent', size = 40 }) => {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});

export default IconCircle;

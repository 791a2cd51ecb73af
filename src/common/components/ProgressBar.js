import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';

/** `color` is a key of the theme's colours. */
const ProgressBar = ({ percent, color = 'accent', ...viewProps }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]} {...viewProps}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
});

export default ProgressBar;

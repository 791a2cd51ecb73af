import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import Touchable from './Touchable';

/** With `onPress` the card is one button, so it must not contain another control. */
const Card = ({ onPress, style, ...viewProps }) => {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
    style,
  ];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});

export default Card;

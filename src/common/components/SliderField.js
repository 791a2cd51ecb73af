import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import Card from './Card';
import Text from './Text';

/** A card with a slider. `formatValue` turns `value` and both limits into text such as "15 km". */
const SliderField = ({
  label,
  value,
  onChange,
  minimumValue,
  maximumValue,
  step = 1,
  formatValue,
}) => {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="heading" color="accent">
          {formatValue(value)}
        </Text>
      </View>
      <Slider
        role="slider"
        aria-label={label}
        aria-valuemin={minimumValue}
        aria-valuemax={maximumValue}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        // The native slider is not a View, so it does not translate the `aria-*` props.
        accessibilityLabel={label}
        accessibilityValue={{ text: formatValue(value) }}
        value={value}
        onValueChange={onChange}
        minimumValue={minimumValue}
        maximumValue={maximumValue}
        step={step}
        tapToSeek
        thumbSize={26}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <View aria-hidden style={styles.row}>
        {[minimumValue, maximumValue].map((limit) => (
          <Text key={limit} variant="secondary" color="textMuted">
            {formatValue(limit)}
          </Text>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  slider: { height: sizes.touchTarget, minHeight: sizes.touchTarget },
});

export default SliderField;

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';

const CIRCLE_SIZE = 32;
// A circle, a one-word label and a connector, at the default font scale.
const LABELLED_STEP_WIDTH = 116;

/** Shows every label when they fit, and otherwise only the current one. */
const StepIndicator = ({ labels, currentIndex }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const canFitAllLabels = labels.length * LABELLED_STEP_WIDTH * fontScale <= width;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', {
        stepNumber: currentIndex + 1,
        stepCount: labels.length,
        label: labels[currentIndex],
      })}
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.connector, { backgroundColor: colors.outline }]} />}
          <View
            style={[
              styles.circle,
              { backgroundColor: index > currentIndex ? colors.accentSoft : colors.accent },
            ]}
          >
            {index < currentIndex ? (
              <Icon name="checkmark" size={18} color="onAccent" />
            ) : (
              <Text
                variant="bodyStrong"
                color={index === currentIndex ? 'onAccent' : 'accent'}
                maxFontSizeMultiplier={1.3}
              >
                {index + 1}
              </Text>
            )}
          </View>
          {(canFitAllLabels || index === currentIndex) && (
            <Text variant="labelStrong" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
          )}
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  connector: { flex: 1, height: 1 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});

export default StepIndicator;

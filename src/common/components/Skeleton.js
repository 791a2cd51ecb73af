import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useTheme } from '../../theme';

/** A pulsing placeholder block, which is static under Reduce Motion. */
const Skeleton = ({ width = '100%', height = 16, borderRadius = radius.control }) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.divider }, pulseStyle]}
    />
  );
};

export default Skeleton;

import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../theme';

/** A decorative Ionicon. `color` is a key of the theme's colours. `isInline` scales it with text. */
const Icon = ({ name, size = 20, color = 'text', isInline = false }) => {
  const { colors } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={1.5}
    />
  );
};

export default Icon;

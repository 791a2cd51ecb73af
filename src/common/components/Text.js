import { useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { typography, useTheme } from '../../theme';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { addNoBreakSpaces } from '../utils/addNoBreakSpaces';

// As in the platforms' own type scales, the largest styles grow less than body text.
const MAX_FONT_SCALES = { display: 1.5, title: 1.5 };

/** `variant` is a key of `typography`, and `color` is a key of the theme's colours. */
const Text = ({ variant = 'body', color = 'text', align, style, children, ...textProps }) => {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);

  return (
    <NativeText
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
      {...textProps}
    >
      {addNoBreakSpaces(children)}
    </NativeText>
  );
};

export default Text;

import { Text as NativeText } from 'react-native';

import { typography, useTheme } from '../../theme';

/** `variant` is a key of `typography`, and `color` is a key of the theme's colours. */
const Text = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useTheme();

  return (
    <NativeText
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default Text;

import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../theme';

/** A decorative Ionicon. `color` is a key of the theme's colours. */
const Icon = ({ name, size = 20, color = 'text' }) => {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;

import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import Text from './Text';

// Breaks a long title into two lines of similar length.
const MAX_WIDTH = 270;

const StepTitle = ({ children }) => {
  const maxWidth = MAX_WIDTH * useWindowDimensions().fontScale;

  return (
    <Text role="heading" variant="title" style={[styles.title, { maxWidth }]}>
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
});

export default StepTitle;

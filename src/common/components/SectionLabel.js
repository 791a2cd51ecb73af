import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import Text from './Text';

const SectionLabel = ({ children, style }) => (
  <Text role="heading" variant="labelStrong" color="textMuted" style={[styles.label, style]}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});

export default SectionLabel;

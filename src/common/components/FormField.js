import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import Text from './Text';

/** Lays out a control with its label above, and its error (or else its hint) and counter below. */
const FormField = ({ label, error, hint, counter, style, children }) => {
  useAnnouncement(error);
  const isLargeText = useIsLargeText();
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="labelStrong" color="textMuted" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
      {message || counter ? (
        <View style={isLargeText ? styles.stackedFooter : styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            variant={error ? 'label' : 'secondary'}
            color={error ? 'danger' : 'textMuted'}
            style={!isLargeText && styles.message}
          >
            {message}
          </Text>
          {counter ? (
            <Text variant="secondary" color="textMuted" align="right">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { marginTop: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.md, marginTop: -2 },
  stackedFooter: { flexDirection: 'column-reverse' },
  message: { flex: 1 },
});

export default FormField;

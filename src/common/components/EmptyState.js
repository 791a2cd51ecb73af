import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Button from './Button';
import IconCircle from './IconCircle';
import Text from './Text';

/** `action` holds the `Button` props of the next step. */
const EmptyState = ({ icon, tone, title, message, action }) => (
  <View style={styles.container}>
    <IconCircle icon={icon} tone={tone} size={104} />
    <Text role="heading" variant="heading" align="center">
      {title}
    </Text>
    {message ? (
      <Text color="textMuted" align="center">
        {message}
      </Text>
    ) : null}
    {action ? <Button variant="secondary" style={styles.action} {...action} /> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  action: { minWidth: 160, marginTop: spacing.sm },
});

export default EmptyState;

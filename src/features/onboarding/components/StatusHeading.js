import { StyleSheet, useWindowDimensions, View } from 'react-native';

import IconCircle from '../../../common/components/IconCircle';
import Text from '../../../common/components/Text';
import { useAnnouncement } from '../../../common/hooks/useAnnouncement';
import { spacing } from '../../../theme';

// Breaks each title into two lines of similar length.
const MAX_TITLE_WIDTH = 260;

const StatusHeading = ({ icon, tone, title, message }) => {
  const maxWidth = MAX_TITLE_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={96} />
      <Text role="heading" variant="title" align="center" style={{ maxWidth }}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
});

export default StatusHeading;

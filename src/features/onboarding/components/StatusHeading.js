import { StyleSheet, View } from 'react-native';

import IconCircle from '../../../common/components/IconCircle';
import Text from '../../../common/components/Text';
import { useAnnouncement } from '../../../common/hooks/useAnnouncement';
import { spacing } from '../../../theme';

const StatusHeading = ({ icon, tone, title, message }) => {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconCircle icon={icon} tone={tone} size={96} />
      </View>
      <Text role="heading" variant="title" align="center">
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
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  icon: { alignSelf: 'center' },
});

export default StatusHeading;

import { StyleSheet, View } from 'react-native';

import Card from '../../../common/components/Card';
import IconCircle from '../../../common/components/IconCircle';
import Text from '../../../common/components/Text';
import { spacing } from '../../../theme';

const OutcomeCard = ({ icon, tone, title, message, children }) => (
  <Card>
    <View style={styles.summary}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {message}
      </Text>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: spacing.sm },
  title: { marginTop: spacing.md },
});

export default OutcomeCard;

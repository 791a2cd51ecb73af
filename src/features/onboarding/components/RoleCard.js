import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../common/components/Card';
import Icon from '../../../common/components/Icon';
import IconCircle from '../../../common/components/IconCircle';
import Text from '../../../common/components/Text';
import { spacing, ThemeProvider, useTheme } from '../../../theme';

const APPEARANCE_BY_FLOW = {
  teacher: { icon: 'school', role: 'teacher' },
  provider: { icon: 'business', role: 'provider_admin' },
  colleague: { icon: 'people', role: 'provider_admin' },
};

const RoleCard = ({ option: { flowName, invitation }, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, role } = APPEARANCE_BY_FLOW[flowName];
  const title = t(`onboarding.flows.${flowName}.title`, { name: invitation?.organisationName });
  const description = t(`onboarding.flows.${flowName}.description`);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, { borderColor: isSelected ? colors.accent : colors.surface }]}
    >
      <View style={styles.icons}>
        <ThemeProvider role={role}>
          <IconCircle icon={icon} size={56} />
        </ThemeProvider>
        {isSelected && <Icon name="checkmark-circle" size={28} color="accent" />}
      </View>
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  icons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { gap: spacing.xs },
});

export default RoleCard;

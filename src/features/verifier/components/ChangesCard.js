import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../common/components/Card';
import Columns from '../../../common/components/Columns';
import ListRow from '../../../common/components/ListRow';
import Text from '../../../common/components/Text';
import { radius, spacing, useTheme } from '../../../theme';
import {
  formatFieldName,
  formatFieldValue,
  getOrganisationFields,
  getPersonFields,
} from '../reviewLabels';

const LabelledValue = ({ label, value, backgroundColor }) => (
  <View style={[styles.value, { backgroundColor }]}>
    <Text variant="badge" color="textMuted">
      {label}
    </Text>
    <Text variant="label">{value}</Text>
  </View>
);

const ChangesCard = ({ review }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const verifiedValues = {
    ...getPersonFields(review),
    ...(review.admin && getOrganisationFields(review.admin.organisation)),
  };

  return (
    <Card>
      <ListRow
        icon="create"
        tone="warning"
        title={t('verifier.changes.title')}
        subtitle={t('verifier.changes.subtitle')}
        style={styles.title}
      />
      {Object.entries(review.pendingChanges).map(([field, requestedValue]) => (
        <View key={field} accessible role="group" style={styles.change}>
          <Text variant="labelStrong" color="textMuted">
            {formatFieldName(field)}
          </Text>
          <Columns>
            <LabelledValue
              label={t('verifier.changes.before')}
              value={formatFieldValue(field, verifiedValues[field])}
              backgroundColor={colors.background}
            />
            <LabelledValue
              label={t('verifier.changes.after')}
              value={formatFieldValue(field, requestedValue)}
              backgroundColor={colors.warningSoft}
            />
          </Columns>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { paddingVertical: 0 },
  change: { gap: spacing.xs },
  value: { flexGrow: 1, padding: spacing.md, borderRadius: radius.control },
});

export default ChangesCard;

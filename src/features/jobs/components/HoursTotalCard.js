import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../common/components/Card';
import IconCircle from '../../../common/components/IconCircle';
import Text from '../../../common/components/Text';
import { formatDateRange, formatHours } from '../../../common/utils/formatters';

const HoursTotalCard = ({ totals, dateRange }) => {
  const { t } = useTranslation();

  return (
    <Card accessible style={styles.card}>
      <IconCircle icon="time" size={52} />
      <View style={styles.text}>
        <Text variant="title">{formatHours(totals.totalMinutes)}</Text>
        <Text variant="secondary" color="textMuted">
          {t('hours.summary', {
            count: totals.shiftCount,
            range: formatDateRange(dateRange.startDate, dateRange.endDate),
          })}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

export default HoursTotalCard;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import BadgeRow from '../../../common/components/BadgeRow';
import Card from '../../../common/components/Card';
import IconButton from '../../../common/components/IconButton';
import Text from '../../../common/components/Text';
import { formatWeekday } from '../../../common/utils/formatters';
import { spacing } from '../../../theme';
import { getDateStatus } from '../availability';
import { getMonthStart, getMonthWeeks } from '../months';
import { formatMonth } from '../teacherLabels';
import CalendarDay from './CalendarDay';
import DateStatusMark from './DateStatusMark';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const LEGEND_STATUSES = ['available', 'away', 'booked'];
// In a narrower window, the card extends into the screen's padding to fit seven touch targets.
const MIN_PADDED_WIDTH = 360;

const AvailabilityCalendar = ({ availability, isDisabled, onPressDate }) => {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(availability.today, monthOffset);

  return (
    <Card style={[styles.card, width < MIN_PADDED_WIDTH && styles.extendedCard]}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('availability.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
          isDisabled={monthOffset === 0}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          align="center"
          style={styles.cell}
        >
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('availability.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
          isDisabled={monthStart >= getMonthStart(availability.lastEditableDate)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="secondary"
            color="textMuted"
            align="center"
            style={styles.cell}
          >
            {formatWeekday(weekday, { pattern: 'EEEEE' })}
          </Text>
        ))}
      </View>
      <View>
        {getMonthWeeks(monthStart).map((dates, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {dates.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date && (
                  <CalendarDay
                    date={date}
                    status={getDateStatus(availability, date)}
                    isToday={date === availability.today}
                    isDisabled={isDisabled}
                    onPress={onPressDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <BadgeRow style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <DateStatusMark key={status} status={status} variant="badge" style={styles.legendItem}>
            {t(`availability.statuses.${status}`)}
          </DateStatusMark>
        ))}
      </BadgeRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  extendedCard: { marginHorizontal: -10, paddingHorizontal: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  legend: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  legendItem: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});

export default AvailabilityCalendar;

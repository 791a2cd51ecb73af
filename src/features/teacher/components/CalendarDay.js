import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../common/components/Touchable';
import { formatDate, formatLongDate } from '../../../common/utils/formatters';
import { sizes, useTheme } from '../../../theme';
import DateStatusMark from './DateStatusMark';

const MARK_SIZE = sizes.touchTarget - 3;

const CalendarDay = ({ date, status, isToday, isDisabled, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOutOfRange = status === 'outOfRange';

  return (
    <Touchable
      aria-label={t('common.labelWithValue', {
        label: formatLongDate(date),
        value: t(`availability.statuses.${status}`),
      })}
      disabled={isDisabled || isOutOfRange}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <DateStatusMark
        status={status}
        variant={isOutOfRange ? 'secondary' : 'bodyStrong'}
        maxFontSizeMultiplier={1.5}
        style={[styles.mark, isToday && [styles.today, { borderColor: colors.accent }]]}
      >
        {formatDate(date, { pattern: 'd' })}
      </DateStatusMark>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  mark: { minWidth: MARK_SIZE, minHeight: MARK_SIZE },
  today: { borderWidth: 2 },
});

export default CalendarDay;

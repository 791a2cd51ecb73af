import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../common/components/Chip';
import FormField from '../../../common/components/FormField';
import Icon from '../../../common/components/Icon';
import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import WeekdayPicker from '../../../common/components/WeekdayPicker';
import { formatDate } from '../../../common/utils/formatters';
import { radius, spacing } from '../../../theme';
import { getWorkDates, getWorkWeekdays } from '../jobDraft';

// A longer range starts collapsed, which keeps the hours fields on screen.
const MAX_EXPANDED_DAY_COUNT = 14;
const MAX_SINGLE_ROW_COUNT = 6;

const getMonthName = ({ date }) => formatDate(date, { pattern: 'MMMM' });

const WorkDatePicker = ({ days, onToggle, onChangeWeekdays }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('postJob.when.daysToCover');

  const renderChips = (groupDays, groupLabel) => (
    <FormField key={groupLabel} label={groupLabel}>
      <View role="group" aria-label={groupLabel} style={styles.chips}>
        {groupDays.map(({ date, isWorkDate }) => (
          <Chip
            key={date}
            label={formatDate(date, { pattern: 'EEE d' })}
            accessibilityLabel={formatDate(date)}
            isSelected={isWorkDate}
            onPress={() => onToggle(date)}
            style={[styles.chip, days.length > MAX_SINGLE_ROW_COUNT && styles.gridChip]}
          />
        ))}
      </View>
    </FormField>
  );

  if (days.length <= MAX_EXPANDED_DAY_COUNT) return renderChips(days, label);

  return (
    <>
      <WeekdayPicker
        label={t('postJob.when.weekdays')}
        value={getWorkWeekdays(days)}
        onChange={onChangeWeekdays}
      />
      <RowGroup>
        <ListRow
          icon="calendar"
          title={label}
          subtitle={t('postJob.when.coveredCount', {
            coveredCount: getWorkDates(days).length,
            dayCount: days.length,
          })}
          accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded &&
        [...new Set(days.map(getMonthName))].map((monthName) =>
          renderChips(
            days.filter((day) => getMonthName(day) === monthName),
            monthName,
          ),
        )}
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { minWidth: 54, paddingHorizontal: spacing.xs, borderRadius: radius.control },
  gridChip: { minWidth: 66 },
});

export default WorkDatePicker;

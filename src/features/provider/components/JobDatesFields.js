import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../common/components/ChipGroup';
import Columns from '../../../common/components/Columns';
import DateField from '../../../common/components/DateField';
import { addDaysToDate } from '../../../common/utils/dates';
import {
  formatDate,
  formatDateWithYear,
  formatLongDate,
  formatRelativeDate,
} from '../../../common/utils/formatters';

const CUSTOM_RANGE = 'custom';

const JobDatesFields = ({ values: { startDate, endDate }, errors, today, onChange }) => {
  const { t } = useTranslation();
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const presetDates = [today, addDaysToDate(today, 1)];
  const isSingleDay = startDate === endDate;
  const isCustom = hasChosenCustom || !isSingleDay || !presetDates.includes(startDate);

  const formatValue = (date) =>
    date.slice(0, 4) === today.slice(0, 4) ? formatDate(date) : formatDateWithYear(date);

  const selectOption = (value) => {
    setHasChosenCustom(value === CUSTOM_RANGE);
    if (value !== CUSTOM_RANGE) onChange({ startDate: value, endDate: value, dayOverrides: {} });
  };

  const changeDates = (changes) => {
    setHasChosenCustom(true);
    onChange(changes);
  };

  const changeStartDate = (date) =>
    changeDates({ startDate: date, endDate: isSingleDay ? date : endDate });

  return (
    <>
      <ChipGroup
        accessibilityLabel={t('postJob.when.dates')}
        options={[
          ...presetDates.map((date) => ({ value: date, label: formatRelativeDate(date, today) })),
          { value: CUSTOM_RANGE, label: t('postJob.when.chooseDates') },
        ]}
        value={isCustom ? CUSTOM_RANGE : startDate}
        onChange={selectOption}
        hint={isCustom ? undefined : formatLongDate(startDate)}
      />
      {isCustom && (
        <Columns>
          <DateField
            label={t('postJob.when.firstDay')}
            value={startDate}
            minimumDate={today}
            formatValue={formatValue}
            error={errors.startDate}
            onChange={changeStartDate}
          />
          <DateField
            label={t('postJob.when.lastDay')}
            value={endDate}
            formatValue={formatValue}
            error={errors.endDate}
            onChange={(date) => changeDates({ endDate: date })}
          />
        </Columns>
      )}
    </>
  );
};

export default JobDatesFields;

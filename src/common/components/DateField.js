import { useTranslation } from 'react-i18next';

import { useToday } from '../hooks/useToday';
import { clampDate } from '../utils/dates';
import { formatDate } from '../utils/formatters';
import PickerField from './PickerField';

/** `value`, `minimumDate` and `maximumDate` are `YYYY-MM-DD`. Other props are `PickerField`'s. */
const DateField = ({ minimumDate, maximumDate, ...fieldProps }) => {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <PickerField
      mode="date"
      icon="calendar-outline"
      placeholder={t('common.chooseDate')}
      formatValue={formatDate}
      defaultValue={clampDate(today, minimumDate, maximumDate)}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      {...fieldProps}
    />
  );
};

export default DateField;

import { useTranslation } from 'react-i18next';

import { formatTime } from '../utils/formatters';
import PickerField from './PickerField';

/** `value` is `HH:mm`. Other props are `PickerField`'s. */
const TimeField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <PickerField
      mode="time"
      icon="time-outline"
      placeholder={t('common.chooseTime')}
      formatValue={formatTime}
      defaultValue="08:00"
      {...fieldProps}
    />
  );
};

export default TimeField;

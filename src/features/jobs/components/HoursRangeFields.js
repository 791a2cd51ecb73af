import { useTranslation } from 'react-i18next';

import Columns from '../../../common/components/Columns';
import DateField from '../../../common/components/DateField';
import { formatDateWithYear } from '../../../common/utils/formatters';
import { clampRange, getLatestEndDate } from '../hoursRanges';

const HoursRangeFields = ({ dateRange, onChange }) => {
  const { t } = useTranslation();

  return (
    <Columns>
      <DateField
        label={t('hours.from')}
        value={dateRange.startDate}
        formatValue={formatDateWithYear}
        onChange={(startDate) => onChange(clampRange({ ...dateRange, startDate }))}
      />
      <DateField
        label={t('hours.to')}
        value={dateRange.endDate}
        formatValue={formatDateWithYear}
        minimumDate={dateRange.startDate}
        maximumDate={getLatestEndDate(dateRange.startDate)}
        onChange={(endDate) => onChange({ ...dateRange, endDate })}
      />
    </Columns>
  );
};

export default HoursRangeFields;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Columns from '../../../common/components/Columns';
import DateField from '../../../common/components/DateField';
import MutationSheet from '../../../common/components/MutationSheet';
import Notice from '../../../common/components/Notice';
import { addDaysToDate, getDatesInRange } from '../../../common/utils/dates';
import { formatDateList } from '../../../common/utils/formatters';
import { useSetOverrides } from '../hooks/useAvailability';

const MAX_DAY_COUNT = 366;

const getRangeErrorKey = (dayCount) => {
  if (dayCount === 0) return 'availability.away.endBeforeStart';
  return dayCount > MAX_DAY_COUNT ? 'availability.away.tooLong' : null;
};

const AwaySheet = ({ availability: { today, lastEditableDate, bookedDates }, onClose }) => {
  const { t } = useTranslation();
  const mutation = useSetOverrides({ meta: { showsErrorInline: true } });
  const [startDate, setStartDate] = useState(addDaysToDate(today, 1));
  const [endDate, setEndDate] = useState(startDate);
  const dates = getDatesInRange(startDate, endDate);
  const errorKey = getRangeErrorKey(dates.length);
  const bookedDatesInRange = bookedDates.filter((date) => dates.includes(date));

  const updateStartDate = (date) => {
    setStartDate(date);
    if (date > endDate) setEndDate(date);
  };

  const saveRange = () =>
    mutation.mutate(
      dates.map((date) => ({ date, available: false })),
      { onSuccess: onClose },
    );

  return (
    <MutationSheet
      mutation={mutation}
      onClose={onClose}
      title={t('availability.away.title')}
      message={t('availability.away.message')}
      confirmLabel={t('availability.away.confirm')}
      confirmVariant="primary"
      onConfirm={saveRange}
      isDisabled={errorKey !== null}
    >
      <Columns>
        <DateField
          label={t('availability.away.startDate')}
          value={startDate}
          onChange={updateStartDate}
          minimumDate={today}
          maximumDate={lastEditableDate}
        />
        <DateField
          label={t('availability.away.endDate')}
          value={endDate}
          onChange={setEndDate}
          minimumDate={startDate}
          maximumDate={lastEditableDate}
          error={errorKey && t(errorKey)}
        />
      </Columns>
      {bookedDatesInRange.length > 0 && (
        <Notice
          tone="warning"
          message={t('availability.away.booked', { dates: formatDateList(bookedDatesInRange) })}
        />
      )}
    </MutationSheet>
  );
};

export default AwaySheet;

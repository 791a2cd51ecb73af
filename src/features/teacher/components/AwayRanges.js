import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import { getDatesInRange } from '../../../common/utils/dates';
import { formatDateRange } from '../../../common/utils/formatters';
import { getAwayRanges } from '../availability';
import { useSetOverrides } from '../hooks/useAvailability';
import AwaySheet from './AwaySheet';

const AwayRanges = ({ availability, isDisabled }) => {
  const { t } = useTranslation();
  const { mutate: setOverrides } = useSetOverrides();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const renderRange = ({ startDate, endDate }) => {
    const dates = getDatesInRange(startDate, endDate);
    const range = formatDateRange(startDate, endDate);

    return (
      <ListRow
        key={startDate}
        icon="calendar-clear"
        tone="danger"
        title={range}
        subtitle={t('availability.away.duration', { count: dates.length })}
        trailing={
          <Button
            variant="text"
            label={t('availability.away.clear')}
            accessibilityLabel={t('availability.away.clearRange', { range })}
            onPress={() => setOverrides(dates.map((date) => ({ date, available: null })))}
            isDisabled={isDisabled}
          />
        }
      />
    );
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon="airplane"
          title={t('availability.away.title')}
          subtitle={t('availability.away.subtitle')}
          onPress={() => setIsSheetOpen(true)}
          isDisabled={isDisabled}
        />
        {getAwayRanges(availability).map(renderRange)}
      </RowGroup>
      {isSheetOpen && (
        <AwaySheet availability={availability} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

export default AwayRanges;

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ChipGroup from '../../../common/components/ChipGroup';
import EmptyState from '../../../common/components/EmptyState';
import NavigationHeader from '../../../common/components/NavigationHeader';
import OfflineNotice from '../../../common/components/OfflineNotice';
import PagedList from '../../../common/components/PagedList';
import Screen from '../../../common/components/Screen';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useToday } from '../../../common/hooks/useToday';
import { formatDateRange } from '../../../common/utils/formatters';
import BookedShiftRow from '../components/BookedShiftRow';
import HoursRangeFields from '../components/HoursRangeFields';
import HoursTotalCard from '../components/HoursTotalCard';
import { useBookedShifts, useHoursTotals, useShareHours } from '../hooks/useHours';
import { getPresetRanges } from '../hoursRanges';

const HoursScreen = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday(useCurrentUser().timeZone);
  const presetRanges = getPresetRanges(today);
  const [rangeName, setRangeName] = useState('thisWeek');
  const [customRange, setCustomRange] = useState(presetRanges.thisWeek);
  const rangesByName = { ...presetRanges, custom: customRange };
  const dateRange = rangesByName[rangeName];
  const shiftsQuery = useBookedShifts(dateRange);
  const totals = useHoursTotals(dateRange);
  const shareHours = useShareHours();
  const hasShifts = totals?.shiftCount > 0;

  const renderShift = useCallback(
    ({ item }) => <BookedShiftRow shift={item} isToday={item.workDate === today} />,
    [today],
  );

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('hours.title')} />}
      footer={
        hasShifts && (
          <>
            <OfflineNotice />
            <Button
              icon="share-outline"
              label={t('hours.share')}
              isLoading={shareHours.isPending}
              isDisabled={!isOnline}
              onPress={() => shareHours.mutate(dateRange)}
            />
          </>
        )
      }
    >
      <PagedList
        isGrouped
        query={shiftsQuery}
        renderItem={renderShift}
        header={
          <>
            <ChipGroup
              accessibilityLabel={t('hours.rangeLabel')}
              options={Object.keys(rangesByName).map((value) => ({
                value,
                label: t(`hours.ranges.${value}`),
              }))}
              value={rangeName}
              onChange={setRangeName}
            />
            {rangeName === 'custom' && (
              <HoursRangeFields dateRange={customRange} onChange={setCustomRange} />
            )}
            {hasShifts && <HoursTotalCard totals={totals} dateRange={dateRange} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t('hours.emptyTitle')}
            message={t('hours.emptyMessage', {
              range: formatDateRange(dateRange.startDate, dateRange.endDate),
            })}
          />
        }
      />
    </Screen>
  );
};

export default HoursScreen;

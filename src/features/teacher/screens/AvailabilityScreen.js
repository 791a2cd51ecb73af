import { useTranslation } from 'react-i18next';

import NavigationHeader from '../../../common/components/NavigationHeader';
import OfflineNotice from '../../../common/components/OfflineNotice';
import QueryState from '../../../common/components/QueryState';
import Screen from '../../../common/components/Screen';
import SectionLabel from '../../../common/components/SectionLabel';
import WeekdayPicker from '../../../common/components/WeekdayPicker';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { formatDate } from '../../../common/utils/formatters';
import { showToast } from '../../../common/utils/toast';
import { createToggleOverride } from '../availability';
import AvailabilityCalendar from '../components/AvailabilityCalendar';
import AvailabilitySkeleton from '../components/AvailabilitySkeleton';
import AwayRanges from '../components/AwayRanges';
import { useAvailability, useSetOverrides, useSetUsualDays } from '../hooks/useAvailability';

const AvailabilityScreen = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useAvailability();
  const { mutate: setOverrides } = useSetOverrides();
  const setUsualDays = useSetUsualDays();

  const toggleDate = (date) => {
    if (query.data.bookedDates.includes(date)) {
      showToast({
        tone: 'accent',
        message: t('availability.bookedDate', { date: formatDate(date) }),
      });
    } else {
      setOverrides([createToggleOverride(query.data, date)]);
    }
  };

  return (
    <Screen
      header={<NavigationHeader title={t('availability.title')} />}
      onRefresh={() => query.refetch({ throwOnError: true })}
    >
      <QueryState query={query} skeleton={<AvailabilitySkeleton />}>
        {(availability) => (
          <>
            <OfflineNotice message={t('availability.offline')} />
            <WeekdayPicker
              label={t('availability.usualDays')}
              value={availability.availableDays}
              onChange={setUsualDays}
              isDisabled={!isOnline}
            />
            <SectionLabel>{t('availability.calendarHint')}</SectionLabel>
            <AvailabilityCalendar
              availability={availability}
              isDisabled={!isOnline}
              onPressDate={toggleDate}
            />
            <AwayRanges availability={availability} isDisabled={!isOnline} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default AvailabilityScreen;

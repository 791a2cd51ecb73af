import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../common/components/Button';
import ChipGroup from '../../../common/components/ChipGroup';
import IconButton from '../../../common/components/IconButton';
import Screen from '../../../common/components/Screen';
import TabHeader from '../../../common/components/TabHeader';
import { formatHours } from '../../../common/utils/formatters';
import { spacing } from '../../../theme';
import PastBookings from '../components/PastBookings';
import UpcomingBookings from '../components/UpcomingBookings';
import { useTotalBookedMinutes } from '../hooks/useBookings';

const PERIODS = ['upcoming', 'past'];

const BookingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  const totalMinutes = useTotalBookedMinutes(period);

  const header = (
    <TabHeader
      eyebrow={
        totalMinutes
          ? t(`bookings.${period}.total`, { hours: formatHours(totalMinutes) })
          : t('bookings.eyebrow')
      }
      title={t('bookings.title')}
      trailing={
        <IconButton
          isTinted
          icon="calendar-number-outline"
          label={t('availability.title')}
          onPress={() => navigation.navigate('Availability')}
        />
      }
    >
      <View style={styles.toolbar}>
        <ChipGroup
          accessibilityLabel={t('bookings.periodLabel')}
          options={PERIODS.map((value) => ({ value, label: t(`bookings.${value}.label`) }))}
          value={period}
          onChange={setPeriod}
        />
        <Button
          variant="text"
          label={t('bookings.openHours')}
          onPress={() => navigation.navigate('Hours')}
        />
      </View>
    </TabHeader>
  );

  return (
    <Screen isScrollable={false} header={header}>
      {period === 'upcoming' ? <UpcomingBookings /> : <PastBookings />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default BookingsScreen;

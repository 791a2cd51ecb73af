import { useNavigation } from '@react-navigation/native';
import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Text from '../../../common/components/Text';
import Touchable from '../../../common/components/Touchable';
import { getDayDifference, getZonedDate } from '../../../common/utils/dates';
import { formatDuration, formatRelativeDate } from '../../../common/utils/formatters';
import { brandColors, radius, spacing } from '../../../theme';
import { formatSchedule } from '../../jobs/jobLabels';
import { getSchedule, getUnfinishedShifts } from '../shifts';
import AddToCalendarButton from './AddToCalendarButton';
import ContactButtons from './ContactButtons';

/** `job` must have a shift that ends after `currentTime`. */
const NextBookingCard = ({ job, currentTime }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getZonedDate(currentTime, job.timeZone);
  const shifts = getUnfinishedShifts(job, currentTime);
  const [{ workDate, startsAt, endsAt }] = shifts;

  const getMinutesUntil = (instant) =>
    differenceInMinutes(instant, currentTime, { roundingMethod: 'ceil' });

  const formatCountdown = () => {
    const minutesUntilStart = getMinutesUntil(startsAt);
    if (minutesUntilStart <= 0) {
      return t('bookings.next.endsIn', { duration: formatDuration(getMinutesUntil(endsAt)) });
    }

    // Counts calendar days, because 34 hours from Thursday night is Saturday and not "1 day".
    const duration =
      minutesUntilStart < minutesInDay
        ? formatDuration(minutesUntilStart)
        : t('common.units.days', { count: getDayDifference(today, workDate) });
    return t('bookings.next.startsIn', { duration });
  };

  return (
    <LinearGradient
      colors={brandColors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Touchable onPress={() => navigation.navigate('Job', { jobId: job.id })}>
        <Text variant="label" style={[styles.text, styles.countdown]}>
          {formatCountdown()}
        </Text>
        <Text variant="heading" style={styles.text}>
          {job.organisation.name}
        </Text>
        <Text style={styles.text}>
          {t('jobs.dayWithDetail', {
            day: formatRelativeDate(workDate, today),
            detail: formatSchedule(getSchedule(job, shifts)),
          })}
        </Text>
        <Text style={styles.text}>{job.ageGroup}</Text>
      </Touchable>
      <ContactButtons job={job} size="compact" />
      <AddToCalendarButton key={job.id} job={job} size="compact" />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  text: { color: brandColors.onGradient },
  countdown: { marginBottom: spacing.md },
});

export default NextBookingCard;

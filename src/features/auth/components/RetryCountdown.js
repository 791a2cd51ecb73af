import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Text from '../../../common/components/Text';

const formatCountdown = (totalSeconds) => {
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');

  return `${minutes}:${seconds}`;
};

const RetryCountdown = ({ durationSeconds, onExpire }) => {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const notifyExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    // Timers pause in the background, so each tick reads the clock instead of decrementing.
    const expiresAt = Date.now() + durationSeconds * millisecondsInSecond;
    const intervalId = setInterval(() => {
      const seconds = Math.ceil((expiresAt - Date.now()) / millisecondsInSecond);
      if (seconds > 0) setRemainingSeconds(seconds);
      else notifyExpiry();
    }, millisecondsInSecond);

    return () => clearInterval(intervalId);
  }, [durationSeconds]);

  return (
    <Text role="timer" variant="label" color="textMuted" align="center" style={styles.countdown}>
      {t('auth.retryCountdown', { duration: formatCountdown(remainingSeconds) })}
    </Text>
  );
};

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});

export default RetryCountdown;

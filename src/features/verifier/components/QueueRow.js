import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import Badge from '../../../common/components/Badge';
import Text from '../../../common/components/Text';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { formatDateWithYear, formatShortDuration } from '../../../common/utils/formatters';
import i18n from '../../../i18n';
import PersonRow from './PersonRow';

const LONG_WAIT_MINUTES = 2 * minutesInDay;

const formatProgress = (person) => {
  if (person.isResubmitted) return i18n.t('verifier.queue.resubmitted');

  const { passedCheckCount, checkCount } = person;
  return (
    passedCheckCount > 0 && i18n.t('verifier.queue.progress', { passedCheckCount, checkCount })
  );
};

const QueueRow = ({ person, queue }) => {
  const { t } = useTranslation();
  const waitMinutes = differenceInMinutes(useCurrentTime(), person.submittedAt);
  const isAwaitingUpload = queue === 'renewals' && !person.hasRenewalUpload;

  const badge = isAwaitingUpload ? (
    <Badge tone="danger" label={t('verifier.queue.noUpload')} />
  ) : (
    <Badge
      tone={waitMinutes >= LONG_WAIT_MINUTES ? 'warning' : 'neutral'}
      label={waitMinutes < 1 ? t('common.dates.justNow') : formatShortDuration(waitMinutes)}
    />
  );

  return (
    <PersonRow person={person} detail={queue === 'waiting' && formatProgress(person)} badge={badge}>
      {queue === 'renewals' && (
        <Text variant="secondary" color="textMuted">
          {t('verifier.queue.dueOn', { date: formatDateWithYear(person.policeVetRenewalDate) })}
        </Text>
      )}
    </PersonRow>
  );
};

export default QueueRow;

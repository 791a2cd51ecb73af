import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Columns from '../../../common/components/Columns';
import { useServices } from '../../../common/hooks/useServices';
import { formatDuration, formatPhone } from '../../../common/utils/formatters';
import { showToast } from '../../../common/utils/toast';
import { formatShifts } from '../providerLabels';
import OutcomeCard from './OutcomeCard';

const BookedCard = ({ job, booking: { teacher, phone, shifts } }) => {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { openedAt, filledAt } = job.adminView;
  const fillMinutes = Math.max(1, differenceInMinutes(filledAt, openedAt));
  const wasReopened = openedAt > job.createdAt;

  // A tablet has no app for calls or texts, so the number is shown instead.
  const contactTeacher = (openApp) =>
    openApp(phone).catch(() =>
      showToast({
        tone: 'warning',
        message: t('manageJob.booked.contactFailed', { phone: formatPhone(phone) }),
      }),
    );

  return (
    <OutcomeCard
      icon="checkmark"
      tone="success"
      title={t('manageJob.booked.title', { name: teacher.displayName })}
      message={
        wasReopened
          ? formatShifts(shifts)
          : t('manageJob.booked.fillTime', { duration: formatDuration(fillMinutes) })
      }
    >
      <Columns>
        <Button
          size="compact"
          icon="call"
          label={t('manageJob.booked.call')}
          onPress={() => contactTeacher(externalApps.openPhoneCall)}
        />
        <Button
          size="compact"
          variant="secondary"
          icon="chatbubble"
          label={t('manageJob.booked.text')}
          onPress={() => contactTeacher(externalApps.openTextMessage)}
        />
      </Columns>
    </OutcomeCard>
  );
};

export default BookedCard;

import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Columns from '../../../common/components/Columns';
import { useServices } from '../../../common/hooks/useServices';
import { formatPhone } from '../../../common/utils/formatters';
import { showToast } from '../../../common/utils/toast';
import { formatFullAddress } from '../teacherLabels';

const ContactButtons = ({ job, size, directionsVariant = 'secondary' }) => {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { contact } = job.teacherView;

  if (!contact) return null;

  const showFailure = (key) =>
    showToast({
      tone: 'danger',
      message: t(key, { address: contact.address, phone: formatPhone(contact.phone) }),
    });

  const openDirections = () =>
    externalApps
      .openDirections(formatFullAddress(job))
      .catch(() => showFailure('bookings.directionsFailed'));

  const openPhoneCall = () =>
    externalApps.openPhoneCall(contact.phone).catch(() => showFailure('bookings.callFailed'));

  return (
    <Columns>
      <Button
        variant={directionsVariant}
        size={size}
        icon="navigate"
        label={t('bookings.directions')}
        onPress={openDirections}
      />
      <Button
        variant="secondary"
        size={size}
        icon="call"
        label={t('bookings.call')}
        onPress={openPhoneCall}
      />
    </Columns>
  );
};

export default ContactButtons;

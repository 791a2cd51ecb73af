import { useTranslation } from 'react-i18next';

import OfflineNotice from '../../../common/components/OfflineNotice';
import RowGroup from '../../../common/components/RowGroup';
import SwitchRow from '../../../common/components/SwitchRow';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { createToggleOverride, isAvailableOn } from '../availability';
import { useAvailability, useSetOverrides } from '../hooks/useAvailability';

const AvailableTodaySwitch = () => {
  const { t } = useTranslation();
  const { radiusKm, localityName } = useCurrentUser().teacher;
  const isOnline = useIsOnline();
  const { data: availability } = useAvailability();
  const { mutate: setOverrides } = useSetOverrides();

  if (!availability) return null;

  const isAvailable = isAvailableOn(availability, availability.today);
  const description = isAvailable
    ? t('availability.today.on', { radiusKm, localityName })
    : t('availability.today.off');

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={isAvailable ? 'sunny' : 'moon'}
          tone={isAvailable ? 'warning' : 'neutral'}
          title={t('availability.today.title')}
          subtitle={description}
          value={isAvailable}
          onChange={() => setOverrides([createToggleOverride(availability, availability.today)])}
          isDisabled={!isOnline}
        />
      </RowGroup>
      <OfflineNotice message={t('availability.offline')} />
    </>
  );
};

export default AvailableTodaySwitch;

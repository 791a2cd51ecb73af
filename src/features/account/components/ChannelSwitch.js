import { useTranslation } from 'react-i18next';

import SwitchRow from '../../../common/components/SwitchRow';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

/** Saves the boolean `user[name]` as soon as it is switched. */
const ChannelSwitch = ({ user, name, icon }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A shared scope serialises the switches' requests, so the last response is the newest user.
  const { mutate, isPending, variables } = useUpdateProfile({ scope: { id: 'channels' } });

  return (
    <SwitchRow
      icon={icon}
      title={t(`account.channels.${name}.title`)}
      subtitle={t(`account.channels.${name}.subtitle`)}
      value={isPending ? variables[name] : user[name]}
      isDisabled={!isOnline}
      onChange={(value) => mutate({ [name]: value })}
    />
  );
};

export default ChannelSwitch;

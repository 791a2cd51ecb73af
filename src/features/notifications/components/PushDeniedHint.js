import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useSettingsAction } from '../../account/hooks/useSettingsAction';
import { usePushPermission, useRequestPushPermission } from '../hooks/usePushPermission';

/** Renders while the user's push channel is on and the system does not permit notifications. */
const PushDeniedHint = () => {
  const { t } = useTranslation();
  const { notifyPush } = useCurrentUser();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const settingsAction = useSettingsAction();

  // On iOS, Settings lists an app's notifications only after the app has prompted.
  const action = {
    denied: settingsAction,
    undetermined: {
      label: t('notifications.turnOn'),
      accessibilityLabel: t('notifications.turnOnLabel'),
      isLoading: requestPermission.isPending,
      onPress: requestPermission.mutate,
    },
  }[permission];

  if (!action || !notifyPush) return null;

  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('notifications.hint.title')}
      message={t('notifications.hint.message')}
      action={action}
    />
  );
};

export default PushDeniedHint;

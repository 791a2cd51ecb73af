import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../common/hooks/useServices';

/** The `Notice` action for a permission that the app can no longer request. */
export const useSettingsAction = () => {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { mutate } = useMutation({ mutationFn: () => externalApps.openSettings() });

  return { label: t('account.actions.openSettings'), onPress: mutate };
};

import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { showToast } from '../../../common/utils/toast';
import { useSetPreference } from '../hooks/useTeacherPreferences';

/** Removes a favourite or lifts a block. In a list row, give it a `key`. */
const ClearPreferenceButton = ({ teacher: { id, displayName: name, preference } }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const clearMutation = useSetPreference({
    onSuccess: () =>
      showToast({ message: t(`provider.preferences.${preference}.cleared`, { name }) }),
  });

  return (
    <Button
      variant="secondary"
      size="compact"
      label={t(`provider.preferences.${preference}.clear`)}
      accessibilityLabel={t(`provider.preferences.${preference}.clearWithName`, { name })}
      isLoading={clearMutation.isPending}
      isDisabled={!isOnline}
      onPress={() => clearMutation.mutate({ teacherId: id, preference: null })}
    />
  );
};

export default ClearPreferenceButton;

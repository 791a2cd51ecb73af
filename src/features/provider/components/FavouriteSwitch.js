import { useTranslation } from 'react-i18next';

import SwitchRow from '../../../common/components/SwitchRow';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useSetPreference } from '../hooks/useTeacherPreferences';

const FavouriteSwitch = ({ teacher }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useSetPreference();
  const { preference } = isPending ? variables : teacher;

  return (
    <SwitchRow
      icon="heart"
      tone="danger"
      title={t('provider.teacher.favourite')}
      subtitle={t(isOnline ? 'provider.teacher.favouriteHint' : 'provider.teacher.offline')}
      value={preference === 'favourite'}
      isDisabled={!isOnline || isPending}
      onChange={(isFavourite) =>
        mutate({ teacherId: teacher.id, preference: isFavourite ? 'favourite' : null })
      }
    />
  );
};

export default FavouriteSwitch;

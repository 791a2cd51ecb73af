import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Screen from '../../../common/components/Screen';
import TabHeader from '../../../common/components/TabHeader';
import { useSignOut } from '../../../common/hooks/useSignOut';

const ProfileScreen = () => {
  const { t } = useTranslation();
  const { signOut } = useSignOut();

  return (
    <Screen header={<TabHeader title={t('account.profile.title')} />}>
      <Button variant="secondary" label={t('account.actions.signOut')} onPress={signOut} />
    </Screen>
  );
};

export default ProfileScreen;

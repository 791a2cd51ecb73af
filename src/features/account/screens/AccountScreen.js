import { useTranslation } from 'react-i18next';

import NavigationHeader from '../../../common/components/NavigationHeader';
import Screen from '../../../common/components/Screen';
import Text from '../../../common/components/Text';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import AccountActions from '../components/AccountActions';

const AccountScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen header={<NavigationHeader title={t('account.title')} />}>
      <Text color="textMuted">{t('account.signedInAs', { email: user.email })}</Text>
      <AccountActions user={user} />
    </Screen>
  );
};

export default AccountScreen;

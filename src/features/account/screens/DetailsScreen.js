import { useTranslation } from 'react-i18next';

import NavigationHeader from '../../../common/components/NavigationHeader';
import Screen from '../../../common/components/Screen';
import Text from '../../../common/components/Text';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import DetailRows from '../components/DetailRows';

const DetailsScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen header={<NavigationHeader title={t('account.details.title')} />}>
      <Text color="textMuted">{t('account.details.message')}</Text>
      <DetailRows user={user} />
    </Screen>
  );
};

export default DetailsScreen;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';

const AccountButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      label={t('account.title')}
      onPress={() => navigation.navigate('Account')}
    />
  );
};

export default AccountButton;

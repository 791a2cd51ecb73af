import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Text from '../../../common/components/Text';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useUpdateProfile } from '../hooks/useUpdateProfile';
import { formatChangedValue } from '../profileLabels';
import { createWithdrawalUpdate } from '../profileValues';

const PendingChanges = ({ user }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();

  return (
    <Card>
      <Notice
        tone="warning"
        icon="hourglass"
        title={t('account.pendingChanges.title')}
        message={t('account.pendingChanges.message')}
      />
      {Object.entries(user.pendingChanges).map(([fieldName, value]) => (
        <View key={fieldName} accessible>
          <Text variant="secondary" color="textMuted">
            {t(`account.fields.${fieldName}.label`)}
          </Text>
          <Text variant="bodyStrong">{formatChangedValue(fieldName, value)}</Text>
        </View>
      ))}
      <OfflineNotice />
      <Button
        variant="secondary"
        size="compact"
        label={t('account.pendingChanges.withdraw')}
        isLoading={updateProfile.isPending}
        isDisabled={!isOnline}
        onPress={() => updateProfile.mutate(createWithdrawalUpdate(user))}
      />
    </Card>
  );
};

export default PendingChanges;

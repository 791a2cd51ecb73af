import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ButtonRow from '../../../common/components/ButtonRow';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Screen from '../../../common/components/Screen';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import CheckList from '../../account/components/CheckList';
import DetailRows from '../../account/components/DetailRows';
import VerifierNote from '../../account/components/VerifierNote';
import { useRefreshableUser } from '../../account/hooks/useRefreshableUser';
import AccountButton from '../components/AccountButton';
import StatusHeading from '../components/StatusHeading';
import { useResubmitProfile } from '../hooks/useOnboardingMutations';

const RejectedScreen = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { user, refreshUser } = useRefreshableUser();
  const resubmitProfile = useResubmitProfile();

  return (
    <Screen
      onRefresh={refreshUser}
      footer={
        <>
          <OfflineNotice />
          <ButtonRow trailing={<AccountButton />}>
            <Button
              label={t('onboarding.rejected.resubmit')}
              isLoading={resubmitProfile.isPending}
              isDisabled={!isOnline}
              onPress={resubmitProfile.mutate}
            />
          </ButtonRow>
        </>
      }
    >
      <StatusHeading
        icon="alert-circle-outline"
        tone="danger"
        title={t('onboarding.rejected.title')}
        message={t('onboarding.rejected.message')}
      />
      <VerifierNote note={user.verifierNote} />
      <CheckList user={user} />
      <DetailRows user={user} />
    </Screen>
  );
};

export default RejectedScreen;

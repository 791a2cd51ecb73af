import { useTranslation } from 'react-i18next';

import Screen from '../../../common/components/Screen';
import AccountActions from '../../account/components/AccountActions';
import VerifierNote from '../../account/components/VerifierNote';
import { useRefreshableUser } from '../../account/hooks/useRefreshableUser';
import StatusHeading from '../components/StatusHeading';

const SuspendedScreen = () => {
  const { t } = useTranslation();
  const { user, refreshUser } = useRefreshableUser();

  return (
    <Screen onRefresh={refreshUser}>
      <StatusHeading
        icon="pause-circle-outline"
        tone="danger"
        title={t('onboarding.suspended.title')}
        message={t(
          user.teacher ? 'onboarding.suspended.teacherMessage' : 'onboarding.suspended.message',
        )}
      />
      <VerifierNote note={user.verifierNote} />
      <AccountActions user={user} />
    </Screen>
  );
};

export default SuspendedScreen;

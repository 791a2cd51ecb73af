import { useTranslation } from 'react-i18next';

import Screen from '../../../common/components/Screen';
import { useCurrentUserQuery } from '../../../common/hooks/useCurrentUser';
import AccountActions from '../../account/components/AccountActions';
import VerifierNote from '../../account/components/VerifierNote';
import StatusHeading from '../components/StatusHeading';

const SuspendedScreen = () => {
  const { t } = useTranslation();
  const { data: user, refetch } = useCurrentUserQuery();

  return (
    <Screen onRefresh={refetch}>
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

import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ButtonRow from '../../../common/components/ButtonRow';
import Screen from '../../../common/components/Screen';
import CheckList from '../../account/components/CheckList';
import VerifierNote from '../../account/components/VerifierNote';
import { useRefreshableUser } from '../../account/hooks/useRefreshableUser';
import { isDocumentMissing } from '../../account/ownChecks';
import AccountButton from '../components/AccountButton';
import StatusHeading from '../components/StatusHeading';

const PendingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, refreshUser } = useRefreshableUser();
  const [firstName] = user.displayName.split(' ');
  const hasMissingDocument = user.checks.some((check) => isDocumentMissing(check, user));

  return (
    <Screen
      onRefresh={refreshUser}
      footer={
        <>
          {hasMissingDocument && (
            <Button
              label={t('onboarding.pending.addDocument')}
              onPress={() => navigation.navigate('EditDocument', { kind: 'police_vet' })}
            />
          )}
          <ButtonRow trailing={<AccountButton />}>
            <Button
              variant="secondary"
              label={t('account.details.title')}
              onPress={() => navigation.navigate('Details')}
            />
          </ButtonRow>
        </>
      }
    >
      <StatusHeading
        icon="hourglass-outline"
        tone="warning"
        title={t('onboarding.pending.title')}
        message={t(
          hasMissingDocument ? 'onboarding.pending.missingDocument' : 'onboarding.pending.message',
          { firstName },
        )}
      />
      <VerifierNote note={user.verifierNote} />
      <CheckList user={user} />
    </Screen>
  );
};

export default PendingScreen;

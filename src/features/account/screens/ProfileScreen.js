import { useTranslation } from 'react-i18next';

import { meKeys } from '../../../api/queryKeys';
import Notice from '../../../common/components/Notice';
import RowGroup from '../../../common/components/RowGroup';
import Screen from '../../../common/components/Screen';
import SectionLabel from '../../../common/components/SectionLabel';
import TabHeader from '../../../common/components/TabHeader';
import { useRefetchOnFocus } from '../../../common/hooks/useRefetchOnFocus';
import AccountActions from '../components/AccountActions';
import ChannelSettings from '../components/ChannelSettings';
import CheckList from '../components/CheckList';
import DetailRows from '../components/DetailRows';
import LinkRow from '../components/LinkRow';
import PendingChanges from '../components/PendingChanges';
import ProfileCard from '../components/ProfileCard';
import VerifierNote from '../components/VerifierNote';
import { useRefreshableUser } from '../hooks/useRefreshableUser';
import { hasPendingRenewal } from '../ownChecks';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, refreshUser } = useRefreshableUser();
  useRefetchOnFocus(meKeys.all);

  return (
    <Screen header={<TabHeader title={t('account.profile.title')} />} onRefresh={refreshUser}>
      <ProfileCard user={user} />
      {user.isPoliceVetRenewalDue && !hasPendingRenewal(user) && (
        <Notice
          tone="warning"
          title={t('account.renewal.title')}
          message={t('account.renewal.message')}
          action={{
            label: t('account.renewal.action'),
            onPress: () => navigation.navigate('EditDocument', { kind: 'police_vet' }),
          }}
        />
      )}
      <VerifierNote note={user.verifierNote} />
      {user.pendingChanges && <PendingChanges user={user} />}
      <DetailRows user={user} />
      {user.role !== 'verifier' && (
        <>
          <SectionLabel>{t('account.profile.work')}</SectionLabel>
          <RowGroup>
            {user.teacher ? (
              <LinkRow
                routeName="Availability"
                icon="calendar"
                title={t('account.profile.availability')}
              />
            ) : (
              <LinkRow
                routeName="TeacherPreferences"
                icon="star"
                title={t('account.profile.teacherPreferences')}
              />
            )}
            <LinkRow routeName="Hours" icon="time" title={t('account.profile.hours')} />
          </RowGroup>
          <ChannelSettings user={user} />
          <SectionLabel>{t('account.checks.title')}</SectionLabel>
          <CheckList user={user} />
        </>
      )}
      <SectionLabel>{t('account.title')}</SectionLabel>
      <AccountActions user={user} />
    </Screen>
  );
};

export default ProfileScreen;

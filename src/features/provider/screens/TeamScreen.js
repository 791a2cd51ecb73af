import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { teamKeys } from '../../../api/queryKeys';
import Button from '../../../common/components/Button';
import OfflineNotice from '../../../common/components/OfflineNotice';
import PagedList from '../../../common/components/PagedList';
import Screen from '../../../common/components/Screen';
import TabHeader from '../../../common/components/TabHeader';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useRefetchOnFocus } from '../../../common/hooks/useRefetchOnFocus';
import InviteColleagueSheet from '../components/InviteColleagueSheet';
import RemoveMemberSheet from '../components/RemoveMemberSheet';
import TeamInvitationList from '../components/TeamInvitationList';
import TeamInvitationSheet from '../components/TeamInvitationSheet';
import TeamMemberRow from '../components/TeamMemberRow';
import { useTeamInvitations, useTeamMembers } from '../hooks/useTeam';

const TeamScreen = () => {
  const { t } = useTranslation();
  const { admin } = useCurrentUser();
  const isOnline = useIsOnline();
  const membersQuery = useTeamMembers();
  const invitationsQuery = useTeamInvitations();
  const [isInviting, setIsInviting] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState(null);
  const [selectedInvitation, setSelectedInvitation] = useState(null);
  useRefetchOnFocus(teamKeys.all);

  const renderMember = useCallback(
    ({ item }) => <TeamMemberRow member={item} onRemove={setMemberToRemove} />,
    [],
  );

  const refetchTeam = () =>
    Promise.all(
      [membersQuery, invitationsQuery].map((query) => query.refetch({ throwOnError: true })),
    );

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader eyebrow={admin.organisation.name} title={t('team.title')} />}
      footer={
        <>
          <OfflineNotice />
          <Button
            icon="person-add"
            label={t('team.invite.title')}
            isDisabled={!isOnline}
            onPress={() => setIsInviting(true)}
          />
        </>
      }
    >
      <PagedList
        isGrouped
        query={membersQuery}
        renderItem={renderMember}
        getSectionTitle={() => t('team.members')}
        footer={
          membersQuery.data && (
            <TeamInvitationList query={invitationsQuery} onSelect={setSelectedInvitation} />
          )
        }
        onRefresh={refetchTeam}
      />
      <InviteColleagueSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
      {selectedInvitation && (
        <TeamInvitationSheet
          invitation={selectedInvitation}
          onClose={() => setSelectedInvitation(null)}
        />
      )}
      {memberToRemove && (
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </Screen>
  );
};

export default TeamScreen;

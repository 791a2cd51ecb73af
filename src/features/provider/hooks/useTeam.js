import { useMutation, useQueryClient } from '@tanstack/react-query';

import { teamKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { teamApi } from '../api/teamApi';

export const useTeamMembers = () =>
  usePagedQuery({ queryKey: teamKeys.members(), fetchPage: teamApi.listMembers });

export const useTeamInvitations = () =>
  usePagedQuery({ queryKey: teamKeys.invitations(), fetchPage: teamApi.listInvitations });

const useTeamMutation = (mutationFn) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    meta: { showsErrorInline: true },
    // A refusal usually means that another admin changed the team first.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: teamKeys.all });
    },
  });
};

export const useInviteColleague = () => useTeamMutation(teamApi.inviteColleague);

export const useRevokeInvitation = () => useTeamMutation(teamApi.revokeInvitation);

export const useRemoveMember = () => useTeamMutation(teamApi.removeMember);

import { Bind, Body, Controller, Delete, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { pageQuerySchema } from '../common/schemas.js';
import {
  teamInvitationPageSchema,
  teamInvitationRequestSchema,
  teamInvitationSchema,
  teamMemberPageSchema,
} from './organisations.schemas.js';
import { TeamInvitationsService } from './team-invitations.service.js';
import { TeamMembersService } from './team-members.service.js';

@Controller('team')
@Dependencies(TeamMembersService, TeamInvitationsService)
export class TeamController {
  constructor(membersService, invitationsService) {
    this.membersService = membersService;
    this.invitationsService = invitationsService;
  }

  @Get('members')
  @Endpoint({
    summary: "List the organisation's admins",
    access: Access.ADMIN,
    response: teamMemberPageSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: pageQuerySchema }))
  listMembers(account, page) {
    return this.membersService.listMembers(account, page);
  }

  @Delete('members/:id')
  @Endpoint({ summary: 'Remove another admin', access: Access.ADMIN, status: 204 })
  @Bind(CurrentAccount(), IdParams())
  removeMember(account, { id }) {
    return this.membersService.removeMember(account, id);
  }

  @Get('invitations')
  @Endpoint({
    summary: 'List open and recently expired invitations',
    access: Access.ADMIN,
    response: teamInvitationPageSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: pageQuerySchema }))
  listInvitations(account, page) {
    return this.invitationsService.listInvitations(account, page);
  }

  @Post('invitations')
  @Endpoint({
    summary: 'Invite a colleague, or resend their invitation',
    access: Access.ADMIN,
    status: 201,
    response: teamInvitationSchema,
  })
  @Bind(CurrentAccount(), Body({ schema: teamInvitationRequestSchema }))
  inviteColleague(account, { email }) {
    return this.invitationsService.inviteColleague(account, email);
  }

  @Delete('invitations/:id')
  @Endpoint({ summary: 'Revoke an invitation', access: Access.ADMIN, status: 204 })
  @Bind(CurrentAccount(), IdParams())
  revokeInvitation(account, { id }) {
    return this.invitationsService.revokeInvitation(account, id);
  }
}

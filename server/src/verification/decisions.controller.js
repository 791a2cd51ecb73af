import { Bind, Body, Controller, Dependencies, Param, Post, Put } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { ChecksService } from './checks.service.js';
import { DecisionsService } from './decisions.service.js';
import {
  approvalRequestSchema,
  checkParamsSchema,
  checkRequestSchema,
  noteRequestSchema,
  reviewSchema,
} from './verification.schemas.js';

const DecisionEndpoint = (summary) =>
  Endpoint({ summary, access: Access.VERIFIER, response: reviewSchema });

@Controller('verification/users/:id')
@Dependencies(ChecksService, DecisionsService)
export class DecisionsController {
  constructor(checksService, decisionsService) {
    this.checksService = checksService;
    this.decisionsService = decisionsService;
  }

  @Put('checks/:kind')
  @DecisionEndpoint("Record a check. Failing a verified user's check or renewal suspends them")
  @Bind(
    CurrentAccount(),
    Param({ schema: checkParamsSchema }),
    Body({ schema: checkRequestSchema }),
  )
  recordCheck(account, { id, kind }, request) {
    return this.checksService.recordCheck({ ...request, verifierId: account.id, userId: id, kind });
  }

  @Post('approve')
  @DecisionEndpoint("Approve a pending user, or a verified user's changed details")
  @Bind(CurrentAccount(), IdParams(), Body({ schema: approvalRequestSchema }))
  approveUser(account, { id }, request) {
    return this.decisionsService.approveUser({ ...request, verifierId: account.id, userId: id });
  }

  @Post('reject')
  @DecisionEndpoint("Reject a pending user, or a verified user's changed details")
  @Bind(CurrentAccount(), IdParams(), Body({ schema: noteRequestSchema }))
  rejectUser(account, { id }, request) {
    return this.decisionsService.rejectUser({ ...request, verifierId: account.id, userId: id });
  }

  @Post('suspend')
  @DecisionEndpoint('Suspend a verified user and release their work')
  @Bind(CurrentAccount(), IdParams(), Body({ schema: noteRequestSchema }))
  suspendUser(account, { id }, request) {
    return this.decisionsService.suspendUser({ ...request, verifierId: account.id, userId: id });
  }

  @Post('reinstate')
  @DecisionEndpoint('Reinstate a suspended user')
  @Bind(CurrentAccount(), IdParams(), Body({ schema: approvalRequestSchema }))
  reinstateUser(account, { id }, request) {
    return this.decisionsService.reinstateUser({ ...request, verifierId: account.id, userId: id });
  }

  @Post('note')
  @DecisionEndpoint('Leave the user a note without deciding')
  @Bind(CurrentAccount(), IdParams(), Body({ schema: noteRequestSchema }))
  addNote(account, { id }, request) {
    return this.decisionsService.addNote({ ...request, verifierId: account.id, userId: id });
  }
}

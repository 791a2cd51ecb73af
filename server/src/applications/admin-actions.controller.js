import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { pageQuerySchema } from '../common/schemas.js';
import { applicationSchema, jobSchema } from '../jobs/jobs.schemas.js';
import { AdminActionsService } from './admin-actions.service.js';
import {
  applicantPageSchema,
  applicationPageSchema,
  invitationRequestSchema,
  releaseRequestSchema,
} from './applications.schemas.js';
import { InvitationsService } from './invitations.service.js';
import { JobClosureService } from './job-closure.service.js';

@Controller()
@Dependencies(AdminActionsService, InvitationsService, JobClosureService)
export class AdminActionsController {
  constructor(adminActionsService, invitationsService, jobClosureService) {
    this.adminActionsService = adminActionsService;
    this.invitationsService = invitationsService;
    this.jobClosureService = jobClosureService;
  }

  @Post('jobs/:id/invitations')
  @Endpoint({
    summary: 'Invite teachers, skipping those who cannot be invited',
    access: Access.ADMIN,
    status: 201,
    response: applicationPageSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: invitationRequestSchema }))
  inviteTeachers(account, { id }, { teacherIds }) {
    return this.invitationsService.inviteTeachers(account, id, teacherIds);
  }

  @Get('jobs/:id/applications')
  @Endpoint({
    summary: "List a job's applications, those nearest to a booking first",
    access: Access.ADMIN,
    response: applicantPageSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Query({ schema: pageQuerySchema }))
  listApplicants(account, { id }, page) {
    return this.adminActionsService.listApplicants(account, id, page);
  }

  @Post('applications/:id/confirm')
  @Endpoint({ summary: 'Book the teacher', access: Access.ADMIN, response: applicationSchema })
  @Bind(CurrentAccount(), IdParams())
  confirmApplication(account, { id }) {
    return this.adminActionsService.confirmApplication(account, id);
  }

  @Post('applications/:id/release')
  @Endpoint({
    summary: 'Release the booked teacher and reopen the job',
    access: Access.ADMIN,
    response: applicationSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: releaseRequestSchema }))
  releaseTeacher(account, { id }, request) {
    return this.adminActionsService.releaseTeacher(account, id, request);
  }

  @Post('jobs/:id/cancel')
  @Endpoint({ summary: 'Cancel an open or filled job', access: Access.ADMIN, response: jobSchema })
  @Bind(CurrentAccount(), IdParams())
  cancelJob(account, { id }) {
    return this.jobClosureService.cancelJob(account, id);
  }

  @Post('jobs/:id/complete')
  @Endpoint({
    summary: 'Mark a job complete after its last shift',
    access: Access.ADMIN,
    response: jobSchema,
  })
  @Bind(CurrentAccount(), IdParams())
  completeJob(account, { id }) {
    return this.jobClosureService.completeJob(account, id);
  }
}

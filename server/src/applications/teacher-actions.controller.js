import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { applicationSchema } from '../jobs/jobs.schemas.js';
import { reasonRequestSchema } from './applications.schemas.js';
import { TeacherActionsService } from './teacher-actions.service.js';

@Controller()
@Dependencies(TeacherActionsService)
export class TeacherActionsController {
  constructor(teacherActionsService) {
    this.teacherActionsService = teacherActionsService;
  }

  @Post('jobs/:id/applications')
  @Endpoint({
    summary: 'Apply for a job',
    access: Access.TEACHER,
    status: 201,
    response: applicationSchema,
  })
  @Bind(CurrentAccount(), IdParams())
  applyForJob(account, { id }) {
    return this.teacherActionsService.applyForJob(account, id);
  }

  @Post('applications/:id/accept')
  @Endpoint({
    summary: 'Accept an invitation',
    access: Access.TEACHER,
    response: applicationSchema,
  })
  @Bind(CurrentAccount(), IdParams())
  acceptInvitation(account, { id }) {
    return this.teacherActionsService.acceptInvitation(account, id);
  }

  @Post('applications/:id/decline')
  @Endpoint({
    summary: 'Decline an invitation',
    access: Access.TEACHER,
    response: applicationSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: reasonRequestSchema }))
  declineInvitation(account, { id }, { reason }) {
    return this.teacherActionsService.declineInvitation(account, id, reason);
  }

  @Post('applications/:id/withdraw')
  @Endpoint({
    summary: 'Withdraw an application or a booking',
    access: Access.TEACHER,
    response: applicationSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: reasonRequestSchema }))
  withdrawApplication(account, { id }, { reason }) {
    return this.teacherActionsService.withdrawApplication(account, id, reason);
  }
}

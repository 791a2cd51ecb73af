import { Bind, Body, Controller, Dependencies, Get, Patch, Post, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { jobPageSchema, jobQuerySchema, jobSchema } from './jobs.schemas.js';
import { JobsService } from './jobs.service.js';
import { jobRequestSchema, jobUpdateRequestSchema } from './posting.schemas.js';
import { PostingService } from './posting.service.js';

@Controller('jobs')
@Dependencies(JobsService, PostingService)
export class JobsController {
  constructor(jobsService, postingService) {
    this.jobsService = jobsService;
    this.postingService = postingService;
  }

  @Post()
  @Endpoint({
    summary: 'Publish a job and store its shortlist',
    access: Access.ADMIN,
    status: 201,
    response: jobSchema,
  })
  @Bind(CurrentAccount(), Body({ schema: jobRequestSchema }))
  publishJob(account, request) {
    return this.postingService.publishJob(account, request);
  }

  @Get()
  @Endpoint({
    summary: "List a teacher's open jobs by start, or an organisation's jobs by state",
    access: Access.TEACHER_OR_ADMIN,
    response: jobPageSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: jobQuerySchema }))
  listJobs(account, query) {
    return this.jobsService.listJobs(account, query);
  }

  @Get(':id')
  @Endpoint({ summary: 'Get a job', access: Access.TEACHER_OR_ADMIN, response: jobSchema })
  @Bind(CurrentAccount(), IdParams())
  getJob(account, { id }) {
    return this.jobsService.getJob(account, id);
  }

  @Patch(':id')
  @Endpoint({ summary: "Edit a job's notes", access: Access.ADMIN, response: jobSchema })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: jobUpdateRequestSchema }))
  updateNotes(account, { id }, { notes }) {
    return this.postingService.updateNotes(account, id, notes);
  }
}

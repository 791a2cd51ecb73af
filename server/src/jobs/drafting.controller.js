import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import { dateRangeQuerySchema } from '../common/schemas.js';
import { DraftingService } from './drafting.service.js';
import {
  calendarSchema,
  jobDefaultsSchema,
  jobPreviewRequestSchema,
  jobPreviewSchema,
} from './posting.schemas.js';

@Controller('job-drafts')
@Dependencies(DraftingService)
export class DraftingController {
  constructor(draftingService) {
    this.draftingService = draftingService;
  }

  @Get('defaults')
  @Endpoint({
    summary: "Get a new job's initial values, from the organisation's last job",
    access: Access.ADMIN,
    response: jobDefaultsSchema,
  })
  @Bind(CurrentAccount())
  getDefaults(account) {
    return this.draftingService.getDefaults(account);
  }

  @Get('calendar')
  @Endpoint({
    summary: 'List the default work dates and the holidays of a date range',
    access: Access.ADMIN,
    response: calendarSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: dateRangeQuerySchema }))
  getCalendar(account, range) {
    return this.draftingService.getCalendar(account, range);
  }

  @Post('preview')
  @Endpoint({
    summary: 'Count the teachers who would match, storing nothing',
    access: Access.ADMIN,
    response: jobPreviewSchema,
  })
  @Bind(CurrentAccount(), Body({ schema: jobPreviewRequestSchema }))
  previewJob(account, request) {
    return this.draftingService.previewJob(account, request);
  }
}

import { Bind, Body, Controller, Dependencies, Get, Put, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { teacherSummarySchema } from '../teachers/teachers.schemas.js';
import {
  preferenceQuerySchema,
  preferenceRequestSchema,
  teacherSummaryPageSchema,
} from './organisations.schemas.js';
import { PreferencesService } from './preferences.service.js';

@Controller('teachers')
@Dependencies(PreferencesService)
export class PreferencesController {
  constructor(preferencesService) {
    this.preferencesService = preferencesService;
  }

  @Get()
  @Endpoint({
    summary: "List the organisation's favourite or blocked teachers",
    access: Access.ADMIN,
    response: teacherSummaryPageSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: preferenceQuerySchema }))
  listTeachers(account, query) {
    return this.preferencesService.listTeachers(account, query);
  }

  @Put(':id/preference')
  @Endpoint({
    summary: 'Favourite or block a teacher, or undo either',
    access: Access.ADMIN,
    response: teacherSummarySchema,
  })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: preferenceRequestSchema }))
  setPreference(account, { id }, { preference }) {
    return this.preferencesService.setPreference(account, id, preference);
  }
}

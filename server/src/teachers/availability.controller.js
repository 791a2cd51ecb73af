import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import { AvailabilityService } from './availability.service.js';
import { availabilityRequestSchema, availabilitySchema } from './teachers.schemas.js';

@Controller('me/availability')
@Dependencies(AvailabilityService)
export class AvailabilityController {
  constructor(availabilityService) {
    this.availabilityService = availabilityService;
  }

  @Get()
  @Endpoint({
    summary: "Get the teacher's availability",
    access: Access.TEACHER,
    response: availabilitySchema,
  })
  @Bind(CurrentAccount())
  getAvailability(account) {
    return this.availabilityService.getAvailability(account.id);
  }

  @Put()
  @Endpoint({
    summary: 'Set or clear the given dates, leaving other dates as they are',
    access: Access.TEACHER,
    response: availabilitySchema,
  })
  @Bind(CurrentAccount(), Body({ schema: availabilityRequestSchema }))
  setOverrides(account, { overrides }) {
    return this.availabilityService.setOverrides(account.id, overrides);
  }
}

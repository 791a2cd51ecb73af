import { Bind, Controller, Dependencies, Get, Query, StreamableFile } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import { dateRangeQuerySchema } from '../common/schemas.js';
import { bookedShiftPageSchema, hoursQuerySchema } from './bookings.schemas.js';
import { HoursService } from './hours.service.js';

@Controller('hours')
@Dependencies(HoursService)
export class HoursController {
  constructor(hoursService) {
    this.hoursService = hoursService;
  }

  @Get()
  @Endpoint({
    summary: "List the teacher's or the organisation's booked shifts in a date range",
    access: Access.TEACHER_OR_ADMIN,
    response: bookedShiftPageSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: hoursQuerySchema }))
  listHours(account, query) {
    return this.hoursService.listHours(account, query);
  }

  @Get('export')
  @Endpoint({
    summary: 'Export the booked shifts of a date range as CSV',
    access: Access.TEACHER_OR_ADMIN,
    contentType: 'text/csv',
  })
  @Bind(CurrentAccount(), Query({ schema: dateRangeQuerySchema }))
  async exportHours(account, range) {
    const csv = await this.hoursService.exportHours(account, range);
    return new StreamableFile(Buffer.from(csv), {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="fantail-hours-${range.startDate}-to-${range.endDate}.csv"`,
    });
  }
}

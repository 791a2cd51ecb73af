import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { bookingPageSchema, bookingQuerySchema, checkRecordSchema } from './bookings.schemas.js';
import { BookingsService } from './bookings.service.js';

@Controller()
@Dependencies(BookingsService)
export class BookingsController {
  constructor(bookingsService) {
    this.bookingsService = bookingsService;
  }

  @Get('bookings')
  @Endpoint({
    summary: "List the teacher's bookings, nearest to now first",
    access: Access.TEACHER,
    response: bookingPageSchema,
  })
  @Bind(CurrentAccount(), Query({ schema: bookingQuerySchema }))
  listBookings(account, query) {
    return this.bookingsService.listBookings(account, query);
  }

  @Get('applications/:id/check-record')
  @Endpoint({
    summary: 'Get what was checked about a booked teacher',
    access: Access.ADMIN,
    response: checkRecordSchema,
  })
  @Bind(CurrentAccount(), IdParams())
  getCheckRecord(account, { id }) {
    return this.bookingsService.getCheckRecord(account, id);
  }
}

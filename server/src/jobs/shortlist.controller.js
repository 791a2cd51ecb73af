import { Bind, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { pageQuerySchema } from '../common/schemas.js';
import { shortlistSchema } from './shortlist.schemas.js';
import { ShortlistService } from './shortlist.service.js';

@Controller('jobs/:id/shortlist')
@Dependencies(ShortlistService)
export class ShortlistController {
  constructor(shortlistService) {
    this.shortlistService = shortlistService;
  }

  @Get()
  @Endpoint({
    summary: "Get an open job's shortlist",
    access: Access.ADMIN,
    response: shortlistSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Query({ schema: pageQuerySchema }))
  getShortlist(account, { id }, page) {
    return this.shortlistService.getShortlist(account, id, page);
  }

  @Post('refresh')
  @Endpoint({
    summary: 'Rebuild the shortlist and notify newly eligible teachers',
    access: Access.ADMIN,
    response: shortlistSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Query({ schema: pageQuerySchema }))
  refreshShortlist(account, { id }, page) {
    return this.shortlistService.refreshShortlist(account, id, page);
  }
}

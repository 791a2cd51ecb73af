import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { Endpoint } from '../common/decorators.js';
import { localityPageSchema, localityQuerySchema } from './localities.schemas.js';
import { LocalitiesService } from './localities.service.js';

@Controller('localities')
@Dependencies(LocalitiesService)
export class LocalitiesController {
  constructor(localitiesService) {
    this.localitiesService = localitiesService;
  }

  @Get()
  @Endpoint({
    summary: 'Search suburbs by name, or list those nearest to a point',
    access: Access.SIGNED_IN,
    response: localityPageSchema,
  })
  @Bind(Query({ schema: localityQuerySchema }))
  listLocalities(query) {
    return this.localitiesService.listLocalities(query);
  }
}

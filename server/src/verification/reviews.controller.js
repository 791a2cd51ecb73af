import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { Endpoint, IdParams } from '../common/decorators.js';
import { pageQuerySchema } from '../common/schemas.js';
import { ReviewsService } from './reviews.service.js';
import {
  auditPageSchema,
  personPageSchema,
  personQuerySchema,
  queueCountsSchema,
  reviewSchema,
} from './verification.schemas.js';

@Controller('verification')
@Dependencies(ReviewsService)
export class ReviewsController {
  constructor(reviewsService) {
    this.reviewsService = reviewsService;
  }

  @Get('counts')
  @Endpoint({
    summary: 'Count the people in each queue',
    access: Access.VERIFIER,
    response: queueCountsSchema,
  })
  countQueues() {
    return this.reviewsService.countQueues();
  }

  @Get('users')
  @Endpoint({
    summary: 'List a queue by longest wait, or people by name',
    access: Access.VERIFIER,
    response: personPageSchema,
  })
  @Bind(Query({ schema: personQuerySchema }))
  listPeople(query) {
    return this.reviewsService.listPeople(query);
  }

  @Get('users/:id')
  @Endpoint({
    summary: "Get a person's details and checks",
    access: Access.VERIFIER,
    response: reviewSchema,
  })
  @Bind(IdParams())
  getReview({ id }) {
    return this.reviewsService.getReview(id);
  }

  @Get('users/:id/audit')
  @Endpoint({
    summary: "List a person's audit history, newest first",
    access: Access.VERIFIER,
    response: auditPageSchema,
  })
  @Bind(IdParams(), Query({ schema: pageQuerySchema }))
  listAuditEntries({ id }, page) {
    return this.reviewsService.listAuditEntries(id, page);
  }
}

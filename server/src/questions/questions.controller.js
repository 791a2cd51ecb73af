import { Bind, Body, Controller, Dependencies, Get, Patch, Post, Query } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint, IdParams } from '../common/decorators.js';
import { pageQuerySchema } from '../common/schemas.js';
import {
  questionPageSchema,
  questionRequestSchema,
  questionSchema,
  questionUpdateRequestSchema,
} from './questions.schemas.js';
import { QuestionsService } from './questions.service.js';

@Controller()
@Dependencies(QuestionsService)
export class QuestionsController {
  constructor(questionsService) {
    this.questionsService = questionsService;
  }

  @Get('jobs/:id/questions')
  @Endpoint({
    summary: "List a job's questions, pinned first and then newest first",
    access: Access.TEACHER_OR_ADMIN,
    response: questionPageSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Query({ schema: pageQuerySchema }))
  listQuestions(account, { id }, page) {
    return this.questionsService.listQuestions(account, id, page);
  }

  @Post('jobs/:id/questions')
  @Endpoint({
    summary: 'Ask a question',
    access: Access.TEACHER_OR_ADMIN,
    status: 201,
    response: questionSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: questionRequestSchema }))
  askQuestion(account, { id }, { text }) {
    return this.questionsService.askQuestion(account, id, text);
  }

  @Patch('questions/:id')
  @Endpoint({
    summary: 'Answer, pin or hide a question',
    access: Access.ADMIN,
    response: questionSchema,
  })
  @Bind(CurrentAccount(), IdParams(), Body({ schema: questionUpdateRequestSchema }))
  updateQuestion(account, { id }, changes) {
    return this.questionsService.updateQuestion(account, id, changes);
  }
}

import { Bind, Controller, Delete, Dependencies } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import { DeletionService } from './deletion.service.js';

@Controller()
@Dependencies(DeletionService)
export class PrivacyController {
  constructor(deletionService) {
    this.deletionService = deletionService;
  }

  @Delete('me')
  @Endpoint({ summary: "Delete the caller's account", access: Access.SIGNED_IN, status: 204 })
  @Bind(CurrentAccount())
  deleteAccount(account) {
    return this.deletionService.deleteAccount(account);
  }
}

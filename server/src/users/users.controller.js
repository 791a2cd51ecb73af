import { Bind, Controller, Dependencies, Get } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import { userSchema } from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller()
@Dependencies(UsersService)
export class UsersController {
  constructor(usersService) {
    this.usersService = usersService;
  }

  @Get('me')
  @Endpoint({ summary: 'Get the signed-in user', access: Access.SIGNED_IN, response: userSchema })
  @Bind(CurrentAccount())
  getCurrentUser(account) {
    return this.usersService.getUser(account.id);
  }
}

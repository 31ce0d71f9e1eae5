import { Controller, Get } from '@nestjs/common';
import { AllowPendingGuardian, CurrentUser } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/sessions.service.js';
import { Responds } from '../http/responses.decorators.js';
import { type Account, accountSchema } from './account.schema.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @AllowPendingGuardian()
  @Responds(accountSchema)
  getAccount(@CurrentUser() user: AuthenticatedUser): Account {
    return this.users.getAccount(user.id);
  }
}

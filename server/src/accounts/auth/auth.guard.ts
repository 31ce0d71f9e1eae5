import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RouteAccess, ServesStaff } from '../../common/decorators/access.decorators.js';
import { UsageService } from '../supervision/usage.service.js';
import type { AuthenticatedRequest } from '../users/authenticated-user.js';
import { createGuardianError } from '../users/guardian-errors.js';
import { readBearerToken } from './bearer-token.js';
import { SessionsService } from './sessions.service.js';

/** The global guard. It denies by default. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly usage: UsageService,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    const access = this.reflector.get(RouteAccess, context.getHandler());
    if (access === 'public' || this.reflector.get(ServesStaff, context.getClass())) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const user = this.sessions.authenticate(readBearerToken(request));
    if (user.status === 'pending_guardian' && access !== 'pending_guardian') {
      throw createGuardianError('The account status is pending_guardian.');
    }
    if (access === undefined) this.usage.countRequest(user);
    request.user = user;
    return true;
  }
}

import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation } from '@nestjs/swagger';

/** Without this metadata, a route requires the session of an active account with time left. */
export const RouteAccess = Reflector.createDecorator<
  'public' | 'pending_guardian' | 'past_time_limit'
>();

export const Public = () => applyDecorators(RouteAccess('public'), ApiOperation({ security: [] }));

/** Also admits a minor who has reached the daily time limit. It does not count towards the limit. */
export const AllowPastTimeLimit = () => RouteAccess('past_time_limit');

/** Like `AllowPastTimeLimit`, and also admits a minor whose guardian step is incomplete. */
export const AllowPendingGuardian = () => RouteAccess('pending_guardian');

/** Marks a controller that has its own guard, and for which an app session means nothing. */
export const ServesStaff = Reflector.createDecorator<true>();

export const CurrentUser = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<{ user?: unknown }>().user,
);

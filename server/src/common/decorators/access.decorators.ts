import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation } from '@nestjs/swagger';

/** Without this metadata, a route requires the session of an active account. */
export const RouteAccess = Reflector.createDecorator<'public' | 'pending_guardian'>();

export const Public = () => applyDecorators(RouteAccess('public'), ApiOperation({ security: [] }));

/** Also admits a minor whose guardian step is incomplete. */
export const AllowPendingGuardian = () => RouteAccess('pending_guardian');

export const CurrentUser = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<{ user?: unknown }>().user,
);

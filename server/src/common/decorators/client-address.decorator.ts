import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';

/** The client's address, or for IPv6 its subnet, within which one client can change address. */
export const ClientAddress = createParamDecorator((_: unknown, context: ExecutionContext) =>
  normalizeIp(context.switchToHttp().getRequest<Request>().ip ?? ''),
);

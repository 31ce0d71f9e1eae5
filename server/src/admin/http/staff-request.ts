import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { CookieOptions, Request } from 'express';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { ADMIN_PATH } from './paths.js';

export const SESSION_COOKIE = 'vico_staff';

export interface StaffRequest extends Request {
  /** `StaffGuard` sets it. */
  staffSession?: StaffSession;
}

/** Safari drops a Secure cookie on http://localhost, so that one origin gets a plain cookie. */
export function getCookieOptions({ secure, hostname }: Request): CookieOptions {
  const isLocalHttp = !secure && hostname === 'localhost';
  return { path: ADMIN_PATH, httpOnly: true, sameSite: 'strict', secure: !isLocalHttp };
}

export const getStaffRequest = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<StaffRequest>();

export const CurrentSession = createParamDecorator(
  (_: unknown, context: ExecutionContext) => getStaffRequest(context).staffSession,
);

import {
  type CanActivate,
  type ExecutionContext,
  ForbiddenException,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { StaffSessionsService } from '../../operations/staff/staff-sessions.service.js';
import type { StaffRole } from '../../operations/staff/staff.tables.js';
import { addQuery, ADMIN_PATH } from './paths.js';
import { getStaffRequest, SESSION_COOKIE } from './staff-request.js';

/** Only `signed_in` admits a staff member who still has a temporary password. */
export type StaffAccessLevel = 'public' | 'signed_in' | StaffRole;

export const StaffAccess = Reflector.createDecorator<StaffAccessLevel>();

export const HOME_PATHS: Record<StaffRole, string> = {
  operator: ADMIN_PATH,
  clinic: '/admin/codes/new',
};

/** `PageErrorFilter` turns it into a redirect. */
export class RedirectError extends Error {
  constructor(readonly location: string) {
    super(`The request must go to ${location}.`);
  }
}

/** Reads only the session cookie, so an app token opens nothing. */
@Injectable()
export class StaffGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: StaffSessionsService,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    const access = this.reflector.get(StaffAccess, context.getClass());
    const request = getStaffRequest(context);
    const token: unknown = request.cookies[SESSION_COOKIE];
    request.staffSession = typeof token === 'string' ? this.sessions.findSession(token) : undefined;
    if (access === 'public') return true;

    const member = request.staffSession?.member;
    const isHome = request.route.path === ADMIN_PATH;
    if (!member) {
      if (request.method === 'POST') {
        throw new UnauthorizedException('The staff session is missing or expired.', {
          errorCode: 'invalid_staff_session',
        });
      }
      throw new RedirectError(
        addQuery('/admin/sign-in', { next: isHome ? '' : request.originalUrl }),
      );
    }
    if (access === 'signed_in') return true;
    if (member.temporaryPasswordExpiresAt !== null) throw new RedirectError('/admin/password');
    if (access === member.role) return true;
    if (isHome) throw new RedirectError(HOME_PATHS[member.role]);
    throw new ForbiddenException(`The page requires the role ${access}.`, {
      errorCode: 'wrong_staff_role',
    });
  }
}

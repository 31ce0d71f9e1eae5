import {
  type CanActivate,
  type ExecutionContext,
  ForbiddenException,
  Injectable,
} from '@nestjs/common';
import { hasAnalysisConsent } from '../accounts/users/analysis-consent.js';
import type { AuthenticatedRequest } from '../accounts/users/authenticated-user.js';
import type { UserRow } from '../accounts/users/users.tables.js';

export function requireAnalysisConsent(user: UserRow | undefined): void {
  if (user && hasAnalysisConsent(user)) return;
  throw new ForbiddenException('The account has no consent to the current analysis text.', {
    errorCode: 'consent_required',
  });
}

/** Guards run before the upload is parsed, so a photo without consent is never held. */
@Injectable()
export class AnalysisConsentGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    requireAnalysisConsent(context.switchToHttp().getRequest<AuthenticatedRequest>().user);
    return true;
  }
}

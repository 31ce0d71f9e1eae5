import { isPast } from 'date-fns/isPast';
import type { ClinicCodeRow } from '../../clinic-codes/clinic-codes.tables.js';

export type CodeStatus = 'open' | 'used' | 'revoked' | 'expired';

export function getCodeStatus({ usedBy, revokedAt, expiresAt }: ClinicCodeRow): CodeStatus {
  if (usedBy !== null) return 'used';
  if (revokedAt !== null) return 'revoked';
  return isPast(expiresAt) ? 'expired' : 'open';
}

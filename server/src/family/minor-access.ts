import { ForbiddenException, NotFoundException } from '@nestjs/common';
import { getAge } from '../accounts/users/age.js';
import { getControls } from '../accounts/users/controls.js';
import { listMinors } from '../accounts/users/guardians.queries.js';
import type { LinkStatus, MinorRows } from '../accounts/users/link-status.js';
import type { UserRow } from '../accounts/users/users.tables.js';
import type { Database } from '../database/database.js';

/** Throws the same 404 error for an unknown id and for someone else's minor. */
export function getOwnMinor(
  database: Database,
  account: UserRow,
  minorId: string,
  status: LinkStatus = 'linked',
): MinorRows {
  const minor = listMinors(database, account, status).find(({ user }) => user.id === minorId);
  if (minor) return minor;
  throw new NotFoundException(`The account has no ${status} minor with the id ${minorId}.`);
}

export function getMinorControls({ user, guardian }: MinorRows) {
  return getControls(getAge(user.birthDate), guardian);
}

/** Approvals and data rights pass to the minor at 16. */
export function assertUnderSixteen(minor: MinorRows): void {
  if (getMinorControls(minor).needsApproval) return;
  throw new ForbiddenException('From the age of 16, only the minor decides this.', {
    errorCode: 'minor_decides',
  });
}

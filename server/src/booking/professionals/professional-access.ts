import { ForbiddenException, NotFoundException } from '@nestjs/common';
import { getVerifiedPhone } from '../../accounts/users/phone-status.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import type { Database } from '../../database/database.js';
import { findProfessional, findProfessionalByPhone } from './professionals.queries.js';
import type { ProfessionalRow } from './professionals.tables.js';

type Owner = Pick<UserRow, 'phone' | 'phoneVerifiedAt'>;

/** The active or retired professional with the phone that `user` has verified. */
export function findProfessionalOfUser(
  database: Database,
  user: Owner,
): ProfessionalRow | undefined {
  const phone = getVerifiedPhone(user);
  return phone === undefined ? undefined : findProfessionalByPhone(database, phone);
}

/** The active professional that gives `user` the `professional` role. */
export function findOwnProfessional(database: Database, user: Owner): ProfessionalRow | undefined {
  const professional = findProfessionalOfUser(database, user);
  return professional?.retiredAt === null ? professional : undefined;
}

export function getOwnProfessional(database: Database, user: Owner): ProfessionalRow {
  const professional = findOwnProfessional(database, user);
  if (professional) return professional;
  throw new ForbiddenException('The account belongs to no active professional.', {
    errorCode: 'listing_required',
  });
}

export function getActiveProfessional(database: Database, id: string): ProfessionalRow {
  const professional = findProfessional(database, id);
  if (professional?.retiredAt === null) return professional;
  throw new NotFoundException(`No active professional has the id ${id}.`);
}

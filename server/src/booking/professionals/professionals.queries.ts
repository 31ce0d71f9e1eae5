import { ForbiddenException, NotFoundException } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import type { UserRow } from '../../accounts/users/users.tables.js';
import type { Database } from '../../database/database.js';
import { type ProfessionalRow, professionals } from './professionals.tables.js';

type Owner = Pick<UserRow, 'phone' | 'phoneVerifiedAt'>;

export const isListingActive = isNull(professionals.retiredAt);

/** The active or retired listing of the phone that `user` has verified. */
export function findListingOfUser({ orm }: Database, user: Owner): ProfessionalRow | undefined {
  if (user.phoneVerifiedAt === null) return undefined;
  return orm.select().from(professionals).where(eq(professionals.phone, user.phone)).get();
}

/** The active listing that gives `user` the `professional` role. */
export function findOwnedListing(database: Database, user: Owner): ProfessionalRow | undefined {
  const listing = findListingOfUser(database, user);
  return listing?.retiredAt === null ? listing : undefined;
}

export function getOwnedListing(database: Database, user: Owner): ProfessionalRow {
  const listing = findOwnedListing(database, user);
  if (listing) return listing;
  throw new ForbiddenException('The account owns no active listing.', {
    errorCode: 'listing_required',
  });
}

export function getActiveListing({ orm }: Database, id: string): ProfessionalRow {
  const listing = orm
    .select()
    .from(professionals)
    .where(and(eq(professionals.id, id), isListingActive))
    .get();
  if (!listing) throw new NotFoundException(`No active professional has the id ${id}.`);
  return listing;
}

import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { cancelUpcoming } from '../appointments/appointment-changes.js';
import { appointments } from '../appointments/appointments.tables.js';
import { isListingActive } from '../professionals/professionals.queries.js';
import { professionals, slots } from '../professionals/professionals.tables.js';

/** Hides the listing, cancels its upcoming appointments and removes its future slots. */
export function retireListing(database: Database, phone: string) {
  const { orm } = database;
  const now = new Date().toISOString();
  return database.runTransaction(() => {
    const [listing] = orm
      .update(professionals)
      .set({ retiredAt: now })
      .where(and(eq(professionals.phone, phone), isListingActive))
      .returning()
      .all();
    if (!listing) throw new Error(`No active listing has the phone ${phone}.`);

    const isOfListing = eq(appointments.professionalId, listing.id);
    const cancelledCount = cancelUpcoming(database, isOfListing, 'professional').length;
    orm
      .delete(slots)
      .where(and(eq(slots.professionalId, listing.id), gt(slots.startsAt, now)))
      .run();
    return { name: listing.name, cancelledCount };
  });
}

/** Shows a retired listing again, with its reviews. */
export function restoreListing({ orm }: Database, phone: string) {
  const [listing] = orm
    .update(professionals)
    .set({ retiredAt: null })
    .where(and(eq(professionals.phone, phone), isNotNull(professionals.retiredAt)))
    .returning()
    .all();
  if (!listing) throw new Error(`No retired listing has the phone ${phone}.`);
  return listing;
}

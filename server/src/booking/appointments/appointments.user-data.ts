import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { UserDataRegistry, type UserDataSource } from '../../accounts/users/user-data.registry.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { SmsOutboxService } from '../../sms/sms-outbox.service.js';
import { findListingOfUser } from '../professionals/professionals.queries.js';
import { professionals, slots } from '../professionals/professionals.tables.js';
import { cancelUpcoming } from './appointment-changes.js';
import { appointments, smsOutbox } from './appointments.tables.js';

/** Covers the user's appointments as a patient, and the listing that the user owns. */
@Injectable()
export class AppointmentsUserData implements UserDataSource, OnModuleInit {
  readonly tables = [appointments, smsOutbox, professionals, slots];

  constructor(
    private readonly database: Database,
    private readonly registry: UserDataRegistry,
    private readonly outbox: SmsOutboxService,
  ) {}

  onModuleInit(): void {
    this.registry.register(this);
  }

  exportRecords(user: UserRow): Record<string, unknown> {
    const { orm } = this.database;
    const listing = findListingOfUser(this.database, user);
    return {
      appointments: orm
        .select()
        .from(appointments)
        .where(eq(appointments.patientId, user.id))
        .orderBy(appointments.startsAt)
        .all(),
      ...(listing && { listing, ...this.exportAgenda(listing.id) }),
    };
  }

  deleteRecords(user: UserRow): void {
    const { orm } = this.database;
    cancelUpcoming(this.database, eq(appointments.patientId, user.id), 'patient');
    const listing = findListingOfUser(this.database, user);
    if (listing) {
      cancelUpcoming(this.database, eq(appointments.professionalId, listing.id), 'professional');
      orm.delete(professionals).where(eq(professionals.id, listing.id)).run();
    }
    orm.delete(smsOutbox).where(eq(smsOutbox.recipient, user.phone)).run();
    this.outbox.scheduleDelivery();
  }

  /** Names and notes are the patients' data, so a professional's export leaves them out. */
  private exportAgenda(listingId: string) {
    const { orm } = this.database;
    const { id, slotId, status, startsAt, minutes } = appointments;
    return {
      listingSlots: orm.select().from(slots).where(eq(slots.professionalId, listingId)).all(),
      listingAppointments: orm
        .select({ id, slotId, status, startsAt, minutes })
        .from(appointments)
        .where(eq(appointments.professionalId, listingId))
        .all(),
    };
  }
}

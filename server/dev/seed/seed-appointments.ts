import { subMinutes } from 'date-fns/subMinutes';
import { findLatestAnalysis } from '../../src/analysis/analysis.queries.js';
import { appointments } from '../../src/booking/appointments/appointments.tables.js';
import { reviews } from '../../src/booking/reviews/reviews.tables.js';
import { slots } from '../../src/booking/slots/slots.tables.js';
import { addDaysToDate } from '../../src/common/dates/calendar-date.js';
import { toInstant, toLocalTime } from '../../src/common/dates/local-time.js';
import type { Database } from '../../src/database/database.js';
import type { SampleListing } from './sample-professionals.js';

type Details = Pick<typeof appointments.$inferInsert, 'status' | 'note' | 'sharedAnalysisId'>;

/** 13:00, when the sample slots leave every agenda empty. */
const VISIT_MINUTE_OF_DAY = 13 * 60;

/** Gives the patient, and the professional who owns `ownedListing`, one of each kind of visit. */
export function seedAppointments(
  database: Database,
  patientId: string,
  ownedListing: SampleListing,
  otherListing: SampleListing,
): void {
  const { orm } = database;
  const { timeZone } = ownedListing;
  const today = toLocalTime(new Date(), timeZone).localDate;
  const getStart = (dayOffset: number) =>
    toInstant(addDaysToDate(today, dayOffset), VISIT_MINUTE_OF_DAY, timeZone);

  function insertAppointment(listing: SampleListing, startsAt: string, details: Details) {
    const period = { professionalId: listing.id, startsAt, minutes: 30 };
    const slot = orm.insert(slots).values(period).returning().get();
    const names = { patientName: 'Ana Exemplo', professionalName: listing.name };
    return orm
      .insert(appointments)
      .values({ ...period, ...names, ...details, slotId: slot.id, patientId, timeZone })
      .returning()
      .get();
  }

  insertAppointment(otherListing, getStart(3), { status: 'confirmed' });
  insertAppointment(otherListing, getStart(-20), { status: 'completed' });
  insertAppointment(otherListing, getStart(-45), { status: 'cancelled' });
  insertAppointment(ownedListing, getStart(6), {
    status: 'pending',
    note: 'Quero rever minha rotina da noite antes de viajar.',
    sharedAnalysisId: findLatestAnalysis(database, patientId)?.id,
  });

  const startedAt = subMinutes(new Date().setMinutes(0, 0, 0), 60).toISOString();
  insertAppointment(ownedListing, startedAt, { status: 'confirmed' });

  const reviewedVisit = insertAppointment(ownedListing, getStart(-7), { status: 'completed' });
  orm
    .insert(reviews)
    .values({
      professionalId: ownedListing.id,
      appointmentId: reviewedVisit.id,
      stars: 5,
      text: 'Muito cuidadosa. Simplificou minha rotina e explicou cada passo.',
      status: 'pending',
    })
    .run();
}

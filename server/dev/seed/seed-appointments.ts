import { subMinutes } from 'date-fns/subMinutes';
import { findLatestAnalysis } from '../../src/analysis/analysis.queries.js';
import { appointments } from '../../src/booking/appointments/appointments.tables.js';
import { reviews } from '../../src/booking/reviews/reviews.tables.js';
import { slots } from '../../src/booking/slots/slots.tables.js';
import { addDaysToDate } from '../../src/common/dates/calendar-date.js';
import { toInstant, toLocalTime } from '../../src/common/dates/local-time.js';
import type { Database } from '../../src/database/database.js';
import type { SampleProfessional } from './sample-professionals.js';

type Details = Pick<
  typeof appointments.$inferInsert,
  'status' | 'note' | 'sharedAnalysisId' | 'sharesContext' | 'remindAt'
>;

/** 13:00, when the sample slots leave every agenda empty. */
const APPOINTMENT_MINUTE_OF_DAY = 13 * 60;

/** Gives the patient, and `ownProfessional`, one appointment of each kind. */
export function seedAppointments(
  database: Database,
  patientId: string,
  ownProfessional: SampleProfessional,
  otherProfessional: SampleProfessional,
): void {
  const { orm } = database;
  const { timeZone } = ownProfessional;
  const today = toLocalTime(new Date(), timeZone).localDate;
  const getStart = (dayOffset: number) =>
    toInstant(addDaysToDate(today, dayOffset), APPOINTMENT_MINUTE_OF_DAY, timeZone);

  function insertAppointment(professional: SampleProfessional, startsAt: string, details: Details) {
    const period = { professionalId: professional.id, startsAt, minutes: 30 };
    const slot = orm.insert(slots).values(period).returning().get();
    const names = { patientName: 'Ana Exemplo', professionalName: professional.name };
    return orm
      .insert(appointments)
      .values({ ...period, ...names, ...details, slotId: slot.id, patientId, timeZone })
      .returning()
      .get();
  }

  insertAppointment(otherProfessional, getStart(3), { status: 'confirmed', remindAt: getStart(2) });
  insertAppointment(otherProfessional, getStart(-20), { status: 'completed' });
  insertAppointment(otherProfessional, getStart(-45), { status: 'cancelled' });
  insertAppointment(ownProfessional, getStart(6), {
    status: 'pending',
    note: 'Quero rever minha rotina da noite antes de viajar.',
    sharedAnalysisId: findLatestAnalysis(database, patientId)?.id,
    sharesContext: true,
  });

  const startedAt = subMinutes(new Date().setMinutes(0, 0, 0), 60).toISOString();
  insertAppointment(ownProfessional, startedAt, { status: 'confirmed' });

  const reviewedAppointment = insertAppointment(ownProfessional, getStart(-7), {
    status: 'completed',
  });
  orm
    .insert(reviews)
    .values({
      professionalId: ownProfessional.id,
      appointmentId: reviewedAppointment.id,
      stars: 5,
      text: 'Muito cuidadosa. Simplificou minha rotina e explicou cada passo.',
      status: 'pending',
    })
    .run();
}

import { getUser } from '../../src/accounts/users/users.queries.js';
import { users } from '../../src/accounts/users/users.tables.js';
import { appointments } from '../../src/booking/appointments/appointments.tables.js';
import { getReminderTime } from '../../src/booking/appointments/reminder-time.js';
import type { AppointmentStatus } from '../../src/booking/appointments/transitions.js';
import { isInFuture, isOverlapping } from '../../src/booking/slots/slot-time.js';
import { iterateProfessionalSlots } from '../../src/booking/slots/slots.queries.js';
import { blockedDays, slots } from '../../src/booking/slots/slots.tables.js';
import { addDaysToDate, getIsoWeekday } from '../../src/common/dates/calendar-date.js';
import { toInstant, toLocalTime } from '../../src/common/dates/local-time.js';
import type { Database } from '../../src/database/database.js';
import { SeededRandom } from '../seeded-random.js';
import type { SampleProfessional } from './sample-professionals.js';

const PATIENT_NAMES = [
  'Bruna Modelo',
  'Carlos Amostra',
  'Dandara Ensaio',
  'Eduardo Demo',
  'Fernanda Rascunho',
  'Gabriel Protótipo',
  'Iara Exemplo',
  'João Pedro Modelo',
  'Larissa Amostra',
  'Marcos Ensaio',
  'Natália Demo',
  'Paulo Rascunho',
  'Sofia Protótipo',
];
const NOTES = [
  null,
  null,
  'Primeira consulta. Minha pele arde com quase todo protetor solar.',
  'Retorno, para ver como ficaram as manchas.',
  'Vou usar o convênio.',
];
const MORNING_MINUTES = [480, 510, 540, 570, 600, 630, 660, 690];
const AFTERNOON_MINUTES = [840, 870, 900, 930, 960, 990];
const [SATURDAY, SUNDAY] = [6, 7];
const BLOCKED_DAY_OFFSETS = [11, 12];

/** Today is a full working day on any weekday, so that the agenda never opens empty. */
function listWorkingMinutes(date: string, isToday: boolean): number[] {
  const weekday = getIsoWeekday(date);
  if (isToday || weekday < SATURDAY) return [...MORNING_MINUTES, ...AFTERNOON_MINUTES];
  return weekday === SUNDAY ? [] : MORNING_MINUTES;
}

function insertPatients(database: Database, templateUserId: string) {
  const { id: _id, ...template } = getUser(database, templateUserId);
  return PATIENT_NAMES.map((patientName, index) => {
    const values = { ...template, phone: `+55819900001${String(index).padStart(2, '0')}` };
    return {
      patientName,
      patientId: database.orm.insert(users).values(values).returning().get().id,
    };
  });
}

/** Fills the last 7 and the next 21 days with slots, appointments and two blocked days. */
export function seedWorkingWeeks(
  database: Database,
  { id: professionalId, name: professionalName, timeZone }: SampleProfessional,
  templateUserId: string,
): void {
  const { orm } = database;
  const random = new SeededRandom('working-weeks');
  const patients = insertPatients(database, templateUserId);
  const existingSlots = [...iterateProfessionalSlots(database, professionalId)];
  const today = toLocalTime(new Date(), timeZone).localDate;
  // The first appointment of each of these days is pending.
  const pendingDayOffsets = new Set([1, 2, 4]);

  function pickStatus(isPast: boolean, dayOffset: number): AppointmentStatus {
    if (isPast) return random.getInteger(1, 12) === 1 ? 'no_show' : 'completed';
    return pendingDayOffsets.delete(dayOffset) ? 'pending' : 'confirmed';
  }

  for (let dayOffset = -7; dayOffset <= 21; dayOffset += 1) {
    const date = addDaysToDate(today, dayOffset);
    const isBlocked = BLOCKED_DAY_OFFSETS.includes(dayOffset);
    if (isBlocked) orm.insert(blockedDays).values({ professionalId, date }).run();
    const bookedShare = isBlocked ? 0 : 0.5 - Math.max(dayOffset, 0) * 0.04;
    const dayPatients = random.pickItems(patients, patients.length);

    for (const minuteOfDay of listWorkingMinutes(date, dayOffset === 0)) {
      const span = {
        professionalId,
        startsAt: toInstant(date, minuteOfDay, timeZone),
        minutes: 30,
      };
      if (existingSlots.some((slot) => isOverlapping(slot, span))) continue;
      const slot = orm
        .insert(slots)
        .values({ ...span, isBlocked })
        .returning()
        .get();
      const patient = random.getFloat() < bookedShare && dayPatients.pop();
      if (!patient) continue;
      const status = pickStatus(!isInFuture(span), dayOffset);
      const remindAt = status === 'confirmed' ? getReminderTime({ ...span, timeZone }) : null;
      const details = {
        status,
        remindAt,
        note: random.pickItem(NOTES),
        professionalName,
        timeZone,
      };
      orm
        .insert(appointments)
        .values({ ...span, ...patient, ...details, slotId: slot.id })
        .run();
    }
  }
}

import type { Database } from '../../database/database.js';
import { changeAppointmentTimeZones } from '../appointments/appointment-changes.js';
import { ALL_DATES, ALL_TIME, toInstantRange } from '../slots/slot-time.js';
import { listBlockedDates, updateSlotBlocking } from '../slots/slots.queries.js';

/** Updates what depends on a professional's time zone. Call it in the transaction that changes it. */
export function applyTimeZoneChange(database: Database, professionalId: string, timeZone: string) {
  changeAppointmentTimeZones(database, professionalId, timeZone);
  updateSlotBlocking(database, professionalId, { range: ALL_TIME, isBlocked: false });
  for (const date of listBlockedDates(database, professionalId, ALL_DATES)) {
    const range = toInstantRange({ from: date, to: date }, timeZone);
    updateSlotBlocking(database, professionalId, { range, isBlocked: true });
  }
}

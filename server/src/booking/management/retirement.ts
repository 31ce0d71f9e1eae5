import type { Database } from '../../database/database.js';
import { cancelUpcomingAppointments } from '../appointments/appointment-changes.js';
import {
  findProfessionalByPhone,
  updateProfessional,
} from '../professionals/professionals.queries.js';
import { deleteFutureSlots } from '../slots/slots.queries.js';

/** Hides the professional, cancels their upcoming appointments and deletes their future slots. */
export function retireProfessional(database: Database, phone: string) {
  return database.runTransaction(() => {
    const professional = findProfessionalByPhone(database, phone);
    if (professional?.retiredAt !== null)
      throw new Error(`No active professional has the phone ${phone}.`);

    updateProfessional(database, professional.id, { retiredAt: new Date().toISOString() });
    const cancelledCount = cancelUpcomingAppointments(database, 'professional', professional.id);
    deleteFutureSlots(database, professional.id);
    return { name: professional.name, cancelledCount };
  });
}

/** Shows a retired professional again, with their reviews. */
export function restoreProfessional(database: Database, phone: string) {
  const professional = findProfessionalByPhone(database, phone);
  if (!professional?.retiredAt) throw new Error(`No retired professional has the phone ${phone}.`);
  updateProfessional(database, professional.id, { retiredAt: null });
  return { name: professional.name };
}

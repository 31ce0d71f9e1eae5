import { ADULT_AGE, getAge } from '../../accounts/users/age.js';
import type { AgendaAppointment } from './agenda.schema.js';

interface PhoneColumns {
  phone: string | null;
  phoneVerifiedAt: string | null;
}

export interface ContactRows {
  patient: (PhoneColumns & { birthDate: string }) | null;
  guardian: (PhoneColumns & { name: string }) | null;
}

/** Whom the professional can call: the patient, or for a minor only the guardian. */
export function getPatientContact({
  patient,
  guardian,
}: ContactRows): Pick<AgendaAppointment, 'patientPhone' | 'isPhoneVerified' | 'minor'> {
  const age = patient ? getAge(patient.birthDate) : ADULT_AGE;
  const contact = age < ADULT_AGE ? guardian : patient;
  return {
    patientPhone: contact?.phone ?? null,
    isPhoneVerified: Boolean(contact?.phoneVerifiedAt),
    minor: age < ADULT_AGE ? { age, guardianName: guardian?.name ?? null } : null,
  };
}

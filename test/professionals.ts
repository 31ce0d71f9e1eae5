import type { PatientAppointment } from '@/api/appointments';
import type { OwnProfessional, ProfessionalAppointment } from '@/api/professionalArea';
import type {
  NearbyProfessional,
  Professional,
  ProfessionalDetail,
  Slot,
} from '@/api/professionals';

export const PROFESSIONAL: Professional = {
  id: 'professional-1',
  name: 'Dra. Helena Exemplo',
  specialty: 'dermatology',
  physicianTitle: 'feminine',
  registration: 'CRM-PE 000001',
  rqe: '00001',
  city: 'Recife, PE',
  addressArea: 'Derby',
  lat: -8.05,
  lng: -34.9,
  timeZone: 'America/Recife',
  ratingAvg: 4.86,
  ratingCount: 7,
};

export const OWN_PROFESSIONAL: OwnProfessional = {
  ...PROFESSIONAL,
  today: '2027-03-10',
  lastSlotDate: '2027-09-05',
  agendaDates: ['2027-03-10'],
};

/** By default Wednesday 10 March 2027 at 09:30 in Recife. */
export function createSlot(overrides: Partial<Slot> = {}): Slot {
  return {
    id: 'slot-1',
    professionalId: PROFESSIONAL.id,
    startsAt: '2027-03-10T12:30:00.000Z',
    minutes: 30,
    localDate: '2027-03-10',
    localTime: '09:30',
    utcOffsetMinutes: -180,
    taken: false,
    ...overrides,
  };
}

export function createNearby(overrides: Partial<NearbyProfessional> = {}): NearbyProfessional {
  return { ...PROFESSIONAL, distanceKm: 1.23, nextSlots: [createSlot()], ...overrides };
}

export function createDetail(overrides: Partial<ProfessionalDetail> = {}): ProfessionalDetail {
  return {
    ...PROFESSIONAL,
    isOwnListing: false,
    availableDates: ['2027-03-10'],
    ratingDistribution: [6, 1, 0, 0, 0].map((count, index) => ({ stars: 5 - index, count })),
    ...overrides,
  };
}

export function createAppointment(overrides: Partial<PatientAppointment> = {}): PatientAppointment {
  return {
    ...createSlot(),
    id: 'appointment-1',
    slotId: 'slot-1',
    patientId: 'user-1',
    status: 'pending',
    patientName: 'Ana Modelo',
    note: null,
    shareAnalysis: false,
    hasStarted: false,
    professionalName: PROFESSIONAL.name,
    professional: PROFESSIONAL,
    review: null,
    ...overrides,
  };
}

export function createProfessionalAppointment(
  overrides: Partial<ProfessionalAppointment> = {},
): ProfessionalAppointment {
  return { ...createAppointment(), patientPhone: '+5581991234567', ...overrides };
}

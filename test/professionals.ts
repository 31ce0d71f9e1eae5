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
  streetAddress: 'Rua da Aurora, 10',
  practicePhone: '+558132221234',
  feeCents: 32_000,
  healthPlans: ['Unimed', 'Amil', 'Cassi'],
  focusAreas: ['Acne'],
};

export const OWN_PROFESSIONAL: OwnProfessional = {
  ...PROFESSIONAL,
  biography: null,
  taskCount: 0,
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
  return {
    ...PROFESSIONAL,
    isOwnListing: false,
    distanceKm: 1.23,
    nextSlots: [createSlot()],
    ...overrides,
  };
}

export function createDetail(overrides: Partial<ProfessionalDetail> = {}): ProfessionalDetail {
  return {
    ...PROFESSIONAL,
    biography: 'Atendo em Recife.',
    isOwnListing: false,
    isOffered: true,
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
    shareContext: false,
    previousStart: null,
    remindAt: null,
    hasStarted: false,
    isWithheld: false,
    approvalRequest: null,
    professionalName: PROFESSIONAL.name,
    professional: PROFESSIONAL,
    review: null,
    ...overrides,
  };
}

export function createProfessionalAppointment(
  overrides: Partial<ProfessionalAppointment> = {},
): ProfessionalAppointment {
  return {
    ...createAppointment(),
    patientPhone: '+5581991234567',
    isPhoneVerified: true,
    minor: null,
    ...overrides,
  };
}

/** An agenda of 10 March 2027. A time is a free slot, and an object is an appointment. */
export function createAgenda(
  items: (string | Partial<ProfessionalAppointment>)[],
  blockedDates: string[] = [],
) {
  const entries = items.map((item) => {
    if (typeof item === 'string')
      return { slot: createSlot({ id: item, localTime: item }), visit: null };
    const visit = createProfessionalAppointment(item);
    return { slot: createSlot({ localTime: visit.localTime, taken: true }), visit };
  });
  return { entries, blockedDates };
}

import type { Family, Minor, MinorAppointment } from '@/api/family';
import type { Controls, Supervision } from '@/api/supervision';
import type { Schemas } from '@/api/types';
import { createAccount } from './accounts';
import { createAppointment } from './professionals';

const USAGE = [4, 5, 6, 7, 8, 9, 10].map((day) => ({
  date: `2027-01-${String(day).padStart(2, '0')}`,
  minuteCount: day,
}));

/** Those of a linked minor under 16 whose guardian has changed nothing. */
export function createControls(overrides: Partial<Controls> = {}): Controls {
  return {
    needsApproval: true,
    areStoreLinksAllowed: false,
    dailyLimitMinutes: null,
    isAnalysisAllowed: true,
    ...overrides,
  };
}

export function createSupervision(overrides: Partial<Supervision> = {}): Supervision {
  return {
    linkStatus: 'linked',
    controls: createControls(),
    usage: USAGE,
    epochMinutesToday: [],
    lastExportAt: null,
    events: [],
    ...overrides,
  };
}

/** The routes that describe a signed-in minor. */
export function createMinorRoutes(overrides: Partial<Supervision> = {}, age = 14) {
  const guardian = {
    name: 'Marta Souza',
    phone: '+5521998765432',
    mode: 'supervision',
    confirmedAt: '2027-01-01T12:00:00.000Z',
  } as const;
  const controls = createControls({ needsApproval: age < 16, areStoreLinksAllowed: age >= 16 });
  return {
    'GET /me': createAccount({ age, guardian }),
    'GET /supervision': createSupervision({ controls, ...overrides }),
  };
}

export function createEvent(
  overrides: Partial<Schemas['FamilyEvent']> = {},
): Schemas['FamilyEvent'] {
  return {
    id: 'event-1',
    kind: 'link_started',
    professionalName: null,
    minuteCount: null,
    isNew: false,
    createdAt: '2027-01-09T12:00:00.000Z',
    ...overrides,
  };
}

export function createRequest(request: Partial<Schemas['ApprovalRequest']> = {}) {
  return createAppointment({
    status: 'awaiting_guardian',
    isWithheld: true,
    approvalRequest: {
      kind: 'booking',
      expiresAt: '2027-01-11T12:00:00.000Z',
      shareAnalysis: false,
      shareContext: false,
      ...request,
    },
  }) satisfies MinorAppointment;
}

export function createMinor(overrides: Partial<Minor> = {}): Minor {
  return {
    id: 'minor-1',
    nickname: 'Júlia',
    phoneSuffix: '4321',
    age: 14,
    controls: createControls(),
    hasAnalysisConsent: true,
    usage: USAGE,
    requests: [],
    events: [],
    ...overrides,
  };
}

export function createFamily(overrides: Partial<Family> = {}): Family {
  return { minors: [createMinor()], invitations: [], needsPhoneProof: false, ...overrides };
}

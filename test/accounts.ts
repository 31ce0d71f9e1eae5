import type { Account } from '@/api/account';

export const TEST_SESSION = { token: 'test-token', userId: 'user-1' };

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: TEST_SESSION.userId,
    phone: '+5581991234567',
    phoneStatus: 'verified',
    birthDate: '1995-03-20',
    age: 31,
    role: 'consumer',
    status: 'active',
    language: 'pt-BR',
    timeZone: 'America/Sao_Paulo',
    consentAt: '2027-01-01T12:00:00.000Z',
    disclaimerAt: '2027-01-01T12:00:00.000Z',
    analysisConsentAt: '2027-01-01T12:00:00.000Z',
    skin: { skinType: 'combination', skinTypeSource: 'photo', tone: 4, toneSource: 'photo' },
    areSkinQuestionsDue: false,
    guardian: null,
    hasFamily: false,
    profile: {
      budget: 'mid',
      city: 'Recife, PE',
      lat: -8.05389,
      lng: -34.88111,
      climate: 'humid',
      sex: null,
      sensitivities: [],
      isPregnantOrBreastfeeding: false,
      toneOverride: null,
      skinTypeOverride: null,
      skinAnswers: null,
      goals: [],
      concernAnswers: {},
    },
    ...overrides,
  };
}

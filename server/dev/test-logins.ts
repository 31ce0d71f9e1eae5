export const TEST_PASSWORD = 'vico-dev-123';

export const TEST_CLINIC_CODE = 'PETA2345';

export const TEST_LOGINS = {
  newAdult: { label: 'New adult', phone: '+5511990000001' },
  adultWithHistory: { label: 'Adult with history', phone: '+5581990000002' },
  pendingMinor: { label: 'Minor awaiting a guardian', phone: '+5511990000003' },
  guardian: { label: 'Guardian of two minors', phone: '+5581990000005' },
  supervisedMinor: { label: 'Supervised minor of 14', phone: '+5581990000006' },
  linkedMinor: { label: 'Linked minor of 17', phone: '+5581990000007' },
  professional: { label: 'Professional', phone: '+5581990000004' },
};

/** For /admin, also with `TEST_PASSWORD`. */
export const TEST_STAFF_LOGINS = [
  { role: 'operator', email: 'operacao@example.com', name: 'Marina Duarte' },
  {
    role: 'clinic',
    email: 'clinica@example.com',
    name: 'Paula Nogueira',
    clinic: 'Clínica Exemplo',
  },
];

/** The user id of each seeded login. */
export type TestUserIds = Record<keyof typeof TEST_LOGINS, string>;

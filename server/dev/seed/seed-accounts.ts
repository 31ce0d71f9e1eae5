import type { INestApplication } from '@nestjs/common';
import { hashPassword } from '../../src/accounts/auth/password.js';
import { guardians } from '../../src/accounts/users/guardians.tables.js';
import { profiles, users } from '../../src/accounts/users/users.tables.js';
import { Database } from '../../src/database/database.js';
import { TEST_LOGINS, TEST_PASSWORD, type TestUserIds } from '../test-logins.js';

const RECIFE = { city: 'Recife, PE', lat: -8.05389, lng: -34.88111, climate: 'humid' } as const;

export async function seedAccounts(app: INestApplication): Promise<TestUserIds> {
  const { orm } = app.get(Database);
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const now = new Date();
  const timestamp = now.toISOString();

  const insertUser = (login: keyof TestUserIds, age: number) =>
    orm
      .insert(users)
      .values({
        phone: TEST_LOGINS[login].phone,
        phoneVerifiedAt: timestamp,
        passwordHash,
        birthDate: `${now.getFullYear() - age}-01-01`,
        consentAt: timestamp,
        disclaimerAt: timestamp,
      })
      .returning()
      .get().id;

  const userIds = {
    newAdult: insertUser('newAdult', 26),
    adultWithHistory: insertUser('adultWithHistory', 32),
    pendingMinor: insertUser('pendingMinor', 14),
    professional: insertUser('professional', 45),
    guardian: insertUser('guardian', 44),
    supervisedMinor: insertUser('supervisedMinor', 14),
    linkedMinor: insertUser('linkedMinor', 17),
  };
  orm
    .insert(profiles)
    .values([
      { userId: userIds.newAdult, ...RECIFE, budget: 'mid', sensitivities: [] },
      {
        userId: userIds.adultWithHistory,
        ...RECIFE,
        budget: 'low',
        sensitivities: ['fragrance'],
        skinAnswers: { tone: 4, afterWashing: 'oily', midday: 'full_shine', stinging: 'rarely' },
        toneAnsweredAt: timestamp,
        skinTypeAnsweredAt: timestamp,
        skinQuestionsSeenAt: timestamp,
      },
      { userId: userIds.professional, ...RECIFE, budget: 'high', sensitivities: [] },
      { userId: userIds.supervisedMinor, ...RECIFE, budget: 'low', sensitivities: [] },
      { userId: userIds.linkedMinor, ...RECIFE, budget: 'low', sensitivities: [] },
    ])
    .run();
  orm
    .insert(guardians)
    .values({
      userId: userIds.pendingMinor,
      name: 'Marta Exemplo',
      phone: '+5511990000030',
      mode: 'supervision',
    })
    .run();
  return userIds;
}

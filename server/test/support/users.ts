import supertest from 'supertest';
import { SessionsService } from '../../src/accounts/auth/sessions.service.js';
import { guardians } from '../../src/accounts/users/guardians.tables.js';
import { profiles, users } from '../../src/accounts/users/users.tables.js';
import { getServerDate } from '../../src/common/dates/server-date.js';
import type { TestServer } from './test-server.js';

export type TestUser = ReturnType<typeof createUser>;

let userCount = 0;

export function getBirthDateForAge(age: number) {
  return `${Number(getServerDate().slice(0, 4)) - age}-01-01`;
}

interface UserOptions extends Partial<typeof users.$inferInsert> {
  age?: number;
  /** `null` leaves the account without a profile. */
  profile?: Partial<typeof profiles.$inferInsert> | null;
  hasConfirmedGuardian?: boolean;
}

/** Inserts a signed-in user, by default an adult with a profile and the analysis consent. */
export function createUser(server: TestServer, options: UserOptions = {}) {
  const { age = 28, profile = {}, hasConfirmedGuardian = false, ...columns } = options;
  const { orm } = server.database;
  const now = new Date().toISOString();
  userCount += 1;

  const user = orm
    .insert(users)
    .values({
      phone: `+55119${80_000_000 + userCount}`,
      phoneVerifiedAt: now,
      passwordHash: 'unusable',
      birthDate: getBirthDateForAge(age),
      consentAt: now,
      disclaimerAt: now,
      analysisConsentAt: now,
      analysisConsentVersion: '1',
      ...columns,
    })
    .returning()
    .get();
  const userId = user.id;
  if (profile) {
    const defaults = { budget: 'mid', city: 'Recife, PE', lat: -8.05389, lng: -34.88111 } as const;
    orm
      .insert(profiles)
      .values({ userId, ...defaults, climate: 'humid', sensitivities: [], ...profile })
      .run();
  }
  if (hasConfirmedGuardian) {
    const guardian = { name: 'Marta', phone: '+5511977770000', mode: 'supervision' } as const;
    orm
      .insert(guardians)
      .values({ userId, ...guardian, confirmedAt: now, phoneVerifiedAt: now })
      .run();
  }

  const token = server.app.get(SessionsService).createSession(userId);
  return { ...user, token, http: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

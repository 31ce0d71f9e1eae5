import { BadRequestException, Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { eq } from 'drizzle-orm';
import { findOwnedListing } from '../../booking/professionals/professionals.queries.js';
import { getCity } from '../../cities/cities.js';
import type { Language } from '../../common/language.js';
import { SENSITIVITIES } from '../../common/profile-options.js';
import { Database } from '../../database/database.js';
import { getAccountStatus } from './account-status.js';
import type { Account } from './account.schema.js';
import { ADULT_AGE, getAge } from './age.js';
import type { AuthenticatedUser } from './authenticated-user.js';
import { guardians } from './guardians.tables.js';
import { ANALYSIS_CONSENT_REVOKED, PROFILE_UPDATED } from './users.events.js';
import type { ProfileInput } from './users.schema.js';
import { profiles, type UserRow, users } from './users.tables.js';

/** Increment it whenever the meaning of the analysis consent text in the app changes. */
export const ANALYSIS_CONSENT_VERSION = '1';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
  ) {}

  getAccount(userId: string): Account {
    const row = this.database.orm
      .select({ user: users, profile: profiles, guardian: guardians })
      .from(users)
      .leftJoin(profiles, eq(profiles.userId, users.id))
      .leftJoin(guardians, eq(guardians.userId, users.id))
      .where(eq(users.id, userId))
      .get();
    if (!row) throw new Error(`No user has the id ${userId}.`);

    const { user, profile, guardian } = row;
    const age = getAge(user.birthDate);
    const status = getAccountStatus(age, guardian);
    const role = findOwnedListing(this.database, user) ? 'professional' : 'consumer';
    return { ...user, age, role, status, profile, guardian };
  }

  /** Replaces the whole profile: an omitted optional field returns to its default. */
  saveProfile(user: AuthenticatedUser, input: ProfileInput): Account {
    if (input.isPregnantOrBreastfeeding && user.age < ADULT_AGE) {
      throw new BadRequestException(
        `isPregnantOrBreastfeeding: expected false under the age of ${ADULT_AGE}.`,
      );
    }
    const city = input.city === null ? null : getCity(input.city);
    const columns = {
      ...input,
      city: city?.name ?? null,
      lat: city?.lat ?? null,
      lng: city?.lng ?? null,
      climate: input.climate ?? city?.climate ?? 'temperate',
      sensitivities: SENSITIVITIES.filter((key) => input.sensitivities.includes(key)),
    };
    this.database.runTransaction(() => {
      this.database.orm
        .insert(profiles)
        .values({ userId: user.id, ...columns })
        .onConflictDoUpdate({ target: profiles.userId, set: columns })
        .run();
      this.events.emit(PROFILE_UPDATED, user.id);
    });
    return this.getAccount(user.id);
  }

  saveLanguage(userId: string, language: Language): Account {
    this.updateUser(userId, { language });
    return this.getAccount(userId);
  }

  /** A repeated request keeps the time at which the user first agreed to the current text. */
  grantAnalysisConsent(user: UserRow): Account {
    if (
      user.analysisConsentAt === null ||
      user.analysisConsentVersion !== ANALYSIS_CONSENT_VERSION
    ) {
      this.updateUser(user.id, {
        analysisConsentAt: new Date().toISOString(),
        analysisConsentVersion: ANALYSIS_CONSENT_VERSION,
      });
    }
    return this.getAccount(user.id);
  }

  revokeAnalysisConsent(userId: string): Account {
    this.database.runTransaction(() => {
      this.updateUser(userId, { analysisConsentAt: null, analysisConsentVersion: null });
      this.events.emit(ANALYSIS_CONSENT_REVOKED, userId);
    });
    return this.getAccount(userId);
  }

  private updateUser(userId: string, columns: Partial<UserRow>): void {
    this.database.orm.update(users).set(columns).where(eq(users.id, userId)).run();
  }
}
